html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
}

* {
  scrollbar-width: none;
}

#status-bar,
#home-bar {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

#status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 44px;
  padding: 0 24px 0 30px;
  color: #0f172a;

  &[data-bar-style='light-content'] {
    color: #fff;
  }

  &::before {
    content: attr(data-time);
    font: 600 15px Roboto;
  }

  &::after {
    content: attr(data-icons);
    font: 17px MaterialIcons-Regular;
  }
}

#home-bar {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: #94a3b8;
}

@media (orientation: landscape) {
  #status-bar {
    display: none;
  }
}
