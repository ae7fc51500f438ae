body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 48px;
  min-height: 100vh;
  margin: 0;
  background: black;
  color: theme('colors.secondary');
  font: 14px/1.5 system-ui;
}

iframe {
  width: min(390px, 100vw);
  height: min(844px, 96vh);
  border: 0;
  border-radius: 32px;
}

aside {
  width: 300px;
}

h1,
h2,
dd {
  color: theme('colors.text');
}

a {
  color: theme('colors.accent');
}

dl {
  display: grid;
  grid-template-columns: 1fr auto;
  align-content: start;
  gap: 4px;
  min-height: 100px;
}

dd {
  margin: 0;
  user-select: all;
}
