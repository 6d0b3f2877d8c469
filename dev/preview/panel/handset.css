.stage {
  position: sticky;
  top: 0;
  display: flex;
  flex: 1 0 auto;
  align-items: center;
  justify-content: center;
  gap: 12px;
  min-height: 100vh;
  padding: 16px 12px 16px 24px;
  background: var(--hero);

  @media (width < 900px) {
    position: static;
    flex-direction: column;
    padding: 12px 4px;
  }
}

.handset {
  position: relative;
  box-sizing: content-box;
  width: min(390px, 100vw - 28px);
  height: clamp(600px, 100vh - 52px, 844px);
  overflow: hidden;
  border: 10px solid #020617;
  border-radius: 48px;
  background: #020617;
  box-shadow:
    0 0 0 2px #64748b,
    0 24px 48px #02061780;

  &[data-rotated='true'] {
    width: min(760px, 100vw - 28px);
    height: 390px;
  }

  &[data-split='true'] {
    width: min(412px, 100vw - 28px);
    height: 430px;
  }

  /* A framed page takes this for the system's colour scheme. */
  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    color-scheme: light;
  }

  &[data-dark='true'] iframe {
    color-scheme: dark;
  }
}

.tools {
  display: grid;
  gap: 4px;

  @media (width < 900px) {
    grid-auto-flow: column;
  }

  button {
    flex-direction: column;
    padding: 10px 6px 6px;
    border-color: transparent;
    background: none;
    color: var(--onHero);
    font-size: 12px;
    outline-color: var(--onHero);
  }

  button:hover,
  button[aria-pressed='true'] {
    background: var(--heroWash);
  }
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 24px;
  padding: 48px 12px 32px;
  background: #020617;
  color: var(--onHero);

  > .glyph {
    font-size: 32px;
  }

  ul {
    flex: 1;
    width: 100%;
    padding: 0;
    overflow-y: auto;
  }

  li {
    display: grid;
    justify-items: start;
    gap: 4px;
    margin-bottom: 8px;
    padding: 12px 16px;
    border-radius: 20px;
    background: var(--heroWash);

    div {
      display: flex;
      gap: 8px;
    }
  }
}
