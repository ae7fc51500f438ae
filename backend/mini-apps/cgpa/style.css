.hero {
  position: sticky;
  top: 8px;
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
