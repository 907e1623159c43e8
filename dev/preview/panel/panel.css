@import '../fonts.css';
@import './controls.css';

:root {
  color-scheme: light dark;
  --page: light-dark(#e6edf5, #070e18);
  --card: light-dark(#fff, #152336);
  --text: light-dark(#14253a, #eaf1f9);
  --muted: light-dark(#526276, #9daec3);
  --line: light-dark(#e1e8f0, #26374e);
  --accent: light-dark(#1a62aa, #7db8f2);
  --tint: light-dark(#e7f1fb, #1b3450);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    13px/1.45 Montserrat-Medium,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 16px 36px;
  padding: 16px;
}

.phone {
  width: 410px;
  max-width: 100%;
  height: clamp(588px, 100vh - 32px, 864px);
  border: 10px solid light-dark(#14253a, #33465f);
  border-radius: 32px;
  background: var(--card);
  box-shadow: 0 16px 48px #14253a40;

  @media (width >= 800px) {
    position: sticky;
    top: 16px;
  }
}

aside {
  display: grid;
  flex: 1 1 300px;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  align-items: start;
  gap: 16px;
  max-width: 760px;
}

header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 12px;
  padding-top: 8px;
}

h1 {
  font: 18px Montserrat-Bold;
}

h2 {
  margin-bottom: 8px;
  font: 15px Montserrat-Bold;
}

h3,
summary {
  font: 13px Montserrat-SemiBold;
}

a {
  color: var(--accent);
}

.hint {
  color: var(--muted);
  font-size: 12px;
}

.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

section {
  padding: 16px;
  border-radius: 12px;
  background: var(--card);
}

article,
summary {
  padding: 10px 0;
  border-top: 1px solid var(--line);
}

summary {
  color: var(--accent);
  cursor: pointer;
}

.inbox {
  height: 190px;
  overflow-y: auto;

  article {
    display: flex;
    align-items: flex-start;
    justify-content: space-between;
    gap: 12px;
  }

  .copyable {
    flex: none;
    font-size: 17px;
  }

  .empty {
    display: grid;
    place-items: center;
    height: 100%;
    border: 1px dashed var(--line);
    border-radius: 10px;
  }
}
