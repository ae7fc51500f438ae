.hero {
  gap: 20px;
  justify-items: center;
  padding-bottom: 32px;
}

.dial {
  display: grid;
  width: min(100%, 260px);
  place-items: center;
}

.dial > * {
  grid-area: 1 / 1;
}

svg {
  rotate: -90deg;
  fill: none;
  stroke: #ffffff26;
  stroke-width: 4;
}

#ring {
  stroke: var(--accent);
  stroke-linecap: round;
}

#clock {
  font-size: 3.25rem;
}
