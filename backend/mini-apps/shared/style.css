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
  -webkit-tap-highlight-color: transparent;
}

body {
  max-width: 480px;
  margin: auto;
  padding: 8px 16px 24px;
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

h1,
h2 {
  color: var(--secondary);
  font-size: 0.75rem;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

:is(h1, h2):lang(hi) {
  letter-spacing: normal;
}

main,
.card,
.stack {
  display: grid;
  gap: 16px;
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

.hero {
  display: grid;
  gap: 8px;
  align-content: start;
  padding: 20px;
  border-radius: 24px;
  background: var(--hero);
}

.figure {
  font-size: 1.75rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  line-height: 1.3;
}

.hint,
label {
  color: var(--secondary);
  font-size: 0.875rem;
}

.row {
  display: flex;
  gap: 8px;
  align-items: end;
}

.row > * {
  flex: 1;
}

label {
  display: grid;
  gap: 4px;
}

input,
select,
button {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: var(--raised);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}

:is(input, select):focus-visible {
  outline-offset: -2px;
}

input:invalid {
  outline-offset: -2px;
  outline: 2px solid var(--danger);
}

button {
  border-radius: 999px;
  font-weight: 600;
  transition: scale 120ms;
}

button:disabled {
  opacity: 0.5;
}

button:active {
  scale: 0.96;
}

button.primary,
button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--on-accent);
}
