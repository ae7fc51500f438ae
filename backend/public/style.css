@font-face {
  font-family: Manrope;
  font-weight: 800;
  font-display: swap;
  src: url('Manrope-ExtraBold.ttf');
}

:root {
  --ground: #1a0f1f;
  --surface: #26172d;
  --raised: #33213b;
  --text: #f8ecf2;
  --secondary: #c9b6c6;
  --accent: #ffb74a;
  --on-accent: #2e1800;
  --danger: #ff8f87;
  --hero: linear-gradient(135deg, #4a2d73, #7a3553);
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 760px;
  min-height: 100vh;
  margin: auto;
  padding: 0 16px;
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0;
}

header a,
nav a {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  text-decoration: none;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
}

footer {
  padding: 32px 0;
  font-size: 0.875rem;
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
}

h1,
h2,
.brand {
  font-family: Manrope, system-ui, sans-serif;
  font-weight: 800;
  line-height: 1.35;
}

h1 {
  font-size: clamp(1.75rem, 7vw, 2.5rem);
}

h2,
.brand {
  color: var(--text);
  font-size: 1.25rem;
}

h3,
label {
  font-size: 1rem;
  font-weight: 600;
}

p {
  color: var(--secondary);
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.card,
.hero {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
}

.hero {
  align-items: center;
  padding: 40px 20px;
  background: var(--hero);
  text-align: center;
}

.hero p {
  color: var(--text);
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  gap: 16px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
}

.button {
  padding: 14px 24px;
  border: 0;
  border-radius: 999px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  background: var(--ground);
  color: var(--text);
}

.button.danger {
  background: var(--danger);
}

input {
  padding: 14px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--raised);
  color: inherit;
  font: inherit;
}

[role='alert'] {
  color: var(--danger);
}
