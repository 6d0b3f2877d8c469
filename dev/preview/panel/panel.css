/* The colours are the app's own; main.tsx sets them. */
:root {
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    14px/20px Roboto,
    sans-serif;
  accent-color: var(--primary);
}

p {
  color: var(--caption);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.glyph {
  font: 20px/1 MaterialIcons-Regular;

  &::before {
    content: attr(data-name);
  }
}

.workbench {
  display: flex;
  align-items: start;

  @media (width < 900px) {
    display: block;
  }
}

.panel {
  flex: 0 1 max(860px, 52%);
  min-width: min(380px, 100%);
  padding: 24px;

  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 16px;
    margin-bottom: 16px;
  }

  h1 {
    font-size: 32px;
    line-height: 38px;
    letter-spacing: -0.5px;
  }

  header strong {
    padding: 4px 12px;
    border-radius: 16px;
    background: var(--divider);
    font-weight: 500;
  }

  header p {
    width: 100%;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 16px;

  > div {
    display: flex;
    flex-direction: column;
    gap: 16px;
  }
}

.group {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--card);

  h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    margin-bottom: 2px;
    font-size: 16px;
    font-weight: 600;
  }

  h2 .glyph {
    color: var(--primary);
  }
}

.pairs {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px 16px;
}

.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-height: 28px;
  white-space: nowrap;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

button,
select,
form input {
  min-width: 0;
  min-height: 36px;
  padding: 0 10px;
  border: 1px solid var(--divider);
  border-radius: 10px;
  background: var(--page);
  color: var(--text);
  font: inherit;
}

select {
  min-width: 140px;
  text-overflow: ellipsis;
}

button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  font-weight: 500;
  cursor: pointer;

  &:hover {
    border-color: var(--primary);
  }

  &:active {
    opacity: 0.7;
  }

  &.main,
  &[aria-pressed='true'] {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--onPrimary);
  }

  &.main {
    flex: 1;
  }

  .chips & {
    padding: 0 12px;
    border-radius: 18px;
  }
}

[type='range'] {
  flex: 1;
  min-width: 0;
}

[role='switch'] {
  flex: none;
  width: 36px;
  height: 20px;
  border-radius: 10px;
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
  background: radial-gradient(circle, var(--card) 7px, transparent 8px) left /
    20px 20px no-repeat var(--caption);

  &:checked {
    background-color: var(--primary);
    background-position: right;
  }
}

progress {
  width: 100%;
}

.mail {
  display: grid;
  gap: 6px;
  padding-top: 10px;
  border-top: 1px solid var(--divider);
  overflow-wrap: anywhere;
}

.log {
  max-height: max(180px, 100vh - 530px);
  overflow-y: auto;
  white-space: pre-line;

  article {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 8px 0;
    border-top: 1px solid var(--divider);
  }

  article p {
    font-size: 12px;
    line-height: 16px;
  }

  .glyph {
    color: var(--caption);
  }
}
