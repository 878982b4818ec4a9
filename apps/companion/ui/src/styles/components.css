.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 34px;
  padding: 0 var(--space-lg);
  border-radius: var(--radius-pill);
  background: var(--color-fill);
  color: var(--color-text);
  font-weight: 600;

  &[data-size='large'] {
    min-height: 44px;
    padding: 0 var(--space-xl);
  }
  &[data-variant='primary'] {
    background: var(--color-accent);
    color: var(--color-onAccent);
  }
  &[data-variant='destructive'] {
    color: var(--color-danger);
  }
  &[data-variant='destructive-primary'] {
    background: var(--color-danger);
    color: var(--color-onAccent);
  }
  &:enabled:hover {
    filter: brightness(0.95);
  }
  &:enabled:active {
    filter: brightness(0.87);
  }
  &:disabled {
    background: var(--color-fill);
    color: var(--color-textSecondary);
    cursor: default;
    opacity: 0.7;
  }
}

.button-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-sm);
}

.switch {
  flex: none;
  width: 46px;
  padding: 3px;
  border-radius: var(--radius-pill);
  background: color-mix(in srgb, var(--color-textSecondary) 60%, transparent);

  &::before {
    content: '';
    display: block;
    width: 22px;
    height: 22px;
    border-radius: 50%;
    background: white;
    transition: translate var(--transition-duration);
  }

  &[aria-checked='true'] {
    background: var(--color-accent);
  }
  &[aria-checked='true']::before {
    translate: 18px;
  }
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-control);
  background: color-mix(in srgb, var(--tone) 13%, transparent);
  color: var(--tone);

  & svg {
    width: 48%;
    height: 48%;
  }
  &[data-tone='neutral'] {
    background: var(--color-fill);
    color: var(--color-text);
  }
  &[data-size='large'] {
    width: 64px;
    height: 64px;
    border-radius: var(--radius-card);
  }
}

.status-label {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  color: var(--tone);
  font-size: 13px;
  font-weight: 600;

  &::before {
    content: '';
    width: 8px;
    height: 8px;
    border-radius: 50%;
    background: currentColor;
  }
}

.card {
  border-radius: var(--radius-card);
  background: var(--color-surface);
  text-align: left;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);

  & + & {
    border-top: 1px solid var(--color-separator);
  }
}

.row-text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
.row-title {
  font-size: 15px;
  font-weight: 600;
}
.row-detail,
.row-value,
.countdown,
.footnote {
  color: var(--color-textSecondary);
  font-size: 13px;
}
.row-value {
  flex: none;
}
.countdown {
  font-variant-numeric: tabular-nums;
  text-align: center;
}
.footnote {
  padding: 0 var(--space-lg);
  overflow-wrap: anywhere;
}

.notice {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: 50px;
  padding: var(--space-sm) var(--space-sm) var(--space-sm) var(--space-lg);
  border-radius: var(--space-lg);
  background: color-mix(in srgb, var(--tone) 13%, var(--color-surface));

  & svg {
    color: var(--tone);
  }
  & p {
    flex: 1;
    overflow-wrap: anywhere;
  }
  & .button {
    background: var(--color-surface);
  }
}

.message-view {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-xl);
  max-width: min(440px, 100%);
  margin: auto;
  padding-bottom: var(--space-xl);
}

.message {
  display: grid;
  justify-items: center;
  gap: 6px;
  overflow-wrap: anywhere;
  text-align: center;
  text-wrap: balance;

  & h2 {
    margin-top: 10px;
  }
  & p {
    max-width: 360px;
    color: var(--color-textSecondary);
  }
}

dialog[open] {
  display: grid;
  gap: var(--space-lg);
  width: 380px;
  margin: auto;
  padding: var(--space-xl);
  border: 1px solid var(--color-separator);
  border-radius: var(--space-xl);
  background: var(--color-surface);
  color: inherit;
  box-shadow: 0 24px 64px rgb(0 0 0 / 30%);
  animation: dialog-enter 200ms ease-out;

  & .message {
    margin-bottom: var(--space-xs);
  }

  @media (max-height: 540px) {
    & .icon-tile {
      display: none;
    }
  }

  &::backdrop {
    background: rgb(0 0 0 / 45%);
    backdrop-filter: blur(6px);
  }
}

.details {
  border-radius: var(--radius-control);
  background: var(--color-background);

  & div {
    display: flex;
    justify-content: space-between;
    gap: var(--space-lg);
    padding: 10px var(--space-lg);
  }
  & div + div {
    border-top: 1px solid var(--color-separator);
  }
  & dt {
    color: var(--color-textSecondary);
  }

  /* Clips stacked combining marks, which could otherwise cover the other rows. */
  & dd {
    overflow: hidden;
    font-weight: 500;
    overflow-wrap: anywhere;
    text-align: right;
  }
}

.skeleton {
  animation: skeleton-pulse 1s ease-in-out infinite alternate;
}

@keyframes dialog-enter {
  from {
    scale: 0.96;
  }
}
@keyframes skeleton-pulse {
  to {
    opacity: 0.5;
  }
}
