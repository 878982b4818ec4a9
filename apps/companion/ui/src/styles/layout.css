.window {
  display: grid;
  grid-template-columns: 200px minmax(0, 1fr);
  height: 100vh;
}
.disconnected {
  display: flex;
  height: 100vh;
  padding: var(--space-xl);
}

.sidebar {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--space-xl) var(--space-md) var(--space-lg);
  border-right: 1px solid var(--color-separator);
  background: var(--color-surface);

  & nav {
    display: grid;
    gap: var(--space-xs);
  }

  & button {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    min-height: 38px;
    padding: 0 var(--space-md);
    border-radius: 10px;
    font-weight: 500;
    white-space: nowrap;
  }

  & button:hover {
    background: var(--color-fill);
  }
  & button[aria-current='page'] {
    background: var(--color-accentTint);
    color: var(--color-accent);
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-xs) var(--space-sm);
  font-size: 15px;
  font-weight: 650;

  & img {
    width: 26px;
    height: 26px;
  }
}

.host-status {
  margin-top: auto;
  padding: 0 var(--space-md);
  color: var(--color-textSecondary);
  font-size: 13px;

  & .status-label {
    margin-bottom: 2px;
  }
  & p {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.content {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  padding: 28px max(28px, (100% - 760px) / 2);
  overflow-y: auto;
  outline-offset: -2px;

  & > * {
    flex-shrink: 0;
  }
}

.page-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);

  & p {
    margin-top: 2px;
    color: var(--color-textSecondary);
  }
}

.page-footer {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-lg);
  margin-top: auto;
  color: var(--color-textSecondary);
}

@media (max-width: 780px) {
  .window {
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  }

  .sidebar {
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
    gap: 0;
    padding: var(--space-sm);
    border-right: 0;
    border-bottom: 1px solid var(--color-separator);

    & nav {
      display: flex;
      flex-wrap: wrap;
      gap: 0;
    }
    & button {
      gap: var(--space-sm);
      padding: 0 10px;
    }
  }

  .brand,
  .host-status p {
    display: none;
  }
  .host-status {
    margin: 0;
  }
  .content {
    padding: var(--space-lg) var(--space-xl);
  }
}
