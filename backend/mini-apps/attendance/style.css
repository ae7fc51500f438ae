.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chips button {
  padding: 0 16px;
}

#subjects {
  display: contents;
}

/* Room for the longest answer, so that the buttons below stay under the thumb. */
.hero {
  min-height: 10.75rem;
  align-content: center;
}

summary {
  padding: 12px 0;
  color: var(--secondary);
}

#remove {
  background: var(--danger);
  color: var(--on-accent);
}
