html {
  color-scheme: light dark;
  background: light-dark(#ffffff, #2a2a2a);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid light-dark(#a3540b, #ff9500);
  outline-offset: -2px;
}
