* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

:root {
  --transition-duration: 150ms;
  background: var(--color-background);
  color: var(--color-text);
  font:
    14px/1.4 'Inter Variable',
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

h1,
h2 {
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.25;
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 20px;
}
ul,
ol {
  list-style: none;
}
svg {
  flex: none;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  transition:
    background-color var(--transition-duration),
    filter var(--transition-duration);
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}
[tabindex='-1']:focus-visible {
  outline: none;
}

[data-tone='accent'] {
  --tone: var(--color-accent);
}
[data-tone='success'] {
  --tone: var(--color-success);
}
[data-tone='warning'] {
  --tone: var(--color-warning);
}
[data-tone='danger'] {
  --tone: var(--color-danger);
}

.visually-hidden {
  position: absolute;
  clip-path: inset(50%);
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
