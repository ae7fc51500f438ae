.hero {
  position: sticky;
  top: 0;
  /* Hides what scrolls behind its top corners. */
  box-shadow: 0 -24px var(--ground);
}

.remove {
  flex: 0 0 44px;
  font-size: 1.25rem;
}

/* With the keyboard open there is no room for the result to stay in view. */
@media (max-height: 480px) {
  .hero {
    position: static;
  }
}
