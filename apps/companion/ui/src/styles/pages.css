.pairing-panel {
  display: grid;
  grid-template-columns: minmax(0, 340px) minmax(240px, 300px);
  align-items: center;
  justify-content: center;
  gap: var(--space-lg) var(--space-xl);
  margin: auto 0;

  /* The second row is reserved, so that the code does not move when the countdown appears. */
  grid-template-rows: auto 36px;
}

.qr-code,
.code-placeholder {
  grid-area: 1 / 1;
  width: 100%;
  aspect-ratio: 1;
  border-radius: var(--radius-card);
}

/* Scanners need dark modules on white in both color schemes. */
.qr-code {
  background: white;
  fill: black;
}

.code-placeholder {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  background: var(--color-surface);
}

.offer-countdown {
  display: grid;
  grid-area: 2 / 1;
  gap: var(--space-md);

  & progress {
    width: 100%;
    height: 4px;
    overflow: hidden;
    border: 0;
    border-radius: var(--radius-pill);
    appearance: none;
    background: var(--color-fill);
  }

  & ::-webkit-progress-bar {
    background: none;
  }
  & ::-webkit-progress-value {
    background: var(--color-accent);
  }
  & ::-moz-progress-bar {
    background: var(--color-accent);
  }
}

.pairing-steps {
  display: grid;
  grid-area: 1 / 2;
  gap: var(--space-md);
}

.step-number {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--color-accentTint);
  color: var(--color-accent);
  font-size: 13px;
  font-weight: 700;
}

.live-session {
  background: var(--color-accentTint);

  & .icon-tile {
    background: var(--color-accent);
    color: var(--color-onAccent);
  }
}

.section-heading {
  padding: 0 var(--space-lg) var(--space-sm);
  color: var(--color-textSecondary);
  font-size: 13px;
  font-weight: 600;
  letter-spacing: 0;
}

.history-placeholder {
  height: 192px;
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

@media (max-height: 540px) {
  .pairing-panel {
    grid-template-columns: minmax(0, 270px) minmax(240px, 300px);
  }
}

@media (max-width: 580px) {
  .pairing-panel {
    grid-template-columns: minmax(0, 290px);
  }
  .pairing-steps {
    grid-area: 3 / 1;
  }
}
