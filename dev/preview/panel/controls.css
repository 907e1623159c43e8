button {
  border: 0;
  font: 13px Montserrat-SemiBold;
  cursor: pointer;

  &:active {
    opacity: 0.7;
  }
}

label {
  position: relative;
  cursor: pointer;

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--accent);
  }
}

.values {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 6px;
  margin-top: 8px;
}

.sample {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  column-gap: 6px;

  .values {
    flex: 1 1 180px;
  }
}

.copyable {
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--text);
  text-align: left;
  overflow-wrap: anywhere;

  small {
    display: block;
    color: var(--muted);
    font: 11px Montserrat-Medium;
  }
}

.barcode {
  display: grid;
  justify-items: center;
  margin-top: 8px;
  gap: 6px;
  padding: 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: #fff;
  color: #1a62aa;
  font-size: 11px;

  img {
    max-width: 100%;
    height: 112px;
  }

  &.Code128 img {
    height: 48px;
  }
}

.action {
  display: block;
  width: 100%;
  margin-top: 12px;
  padding: 10px;
  border: 1px solid var(--accent);
  border-radius: 10px;
  background: none;
  color: var(--accent);
  font: 12px Montserrat-SemiBold;
  text-align: center;
}

fieldset {
  margin-top: 8px;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 2px;
  color: var(--muted);
  font-size: 12px;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: var(--tint);

  label {
    flex: 1;
    padding: 5px 4px;
    border-radius: 8px;
    font-size: 12px;
    text-align: center;
    white-space: nowrap;

    &:has(:checked) {
      background: var(--accent);
      color: var(--card);
    }
  }
}
