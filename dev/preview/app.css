@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  /* As on a phone, only text marked selectable can be selected. */
  user-select: none;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/*
 * A phone keeps a covered screen laid out and does not draw it. React Navigation would have a
 * browser lay it out again on return, and keep drawing the tabs behind the one in front.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}

.system-dialog {
  box-sizing: border-box;
  width: calc(100% - 24px);
  max-width: 400px;
  margin: auto auto 24px;
  padding: 24px 20px 16px;
  border: 0;
  border-radius: 24px;
  color-scheme: light dark;
  background: light-dark(#fff, #202632);
  color: light-dark(#14253a, #eaf1f9);
  font:
    15px/1.4 system-ui,
    sans-serif;
  text-align: center;

  &::backdrop {
    background: #0008;
  }

  h2 {
    margin: 0 0 12px;
    font-size: 18px;
  }

  form {
    display: grid;
    gap: 8px;
  }

  p {
    margin: 0 0 12px;
  }

  input,
  button {
    min-height: 46px;
    padding: 0 16px;
    border: 1px solid #8494a8;
    border-radius: 23px;
    background: none;
    color: inherit;
    font: inherit;
  }

  input {
    margin-bottom: 12px;
    border-radius: 8px;
    font-size: 20px;
  }

  button {
    cursor: pointer;
    font-weight: 600;
  }

  button:first-of-type {
    border: 0;
    background: light-dark(#14253a, #eaf1f9);
    color: light-dark(#fff, #14253a);
  }
}

.viewfinder {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  background: #1b2430;
  object-fit: cover;
}

img.viewfinder {
  background: #fff;
  object-fit: contain;
}

.pdf-pages {
  position: absolute;
  inset: 0;
  overflow-y: auto;
  background: #8494a840;

  canvas {
    display: block;
    width: calc(100% - 16px);
    margin: 8px;
    box-shadow: 0 1px 4px #0004;
  }
}
