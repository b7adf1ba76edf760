.sidebar {
  flex: none;
  width: 13.75rem;
  background: var(--color-surface);
}

.content {
  position: sticky;
  top: 0;
  z-index: 10;
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

.logo {
  display: flex;
  padding: 1.75rem 1.125rem 1.625rem;
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.25rem;
  padding: 0.25rem 0.875rem;
  overflow: auto;
}

.link {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.75rem;
  min-height: 3rem;
  padding-inline: 0.75rem;
  border-radius: 0.75rem;
  color: var(--color-text-secondary);
  font-weight: 600;
  text-decoration: none;

  &:hover {
    color: var(--color-text);
  }

  &[aria-current] {
    background: var(--color-surface-raised);
    color: var(--color-text);
  }

  &[aria-current] > svg {
    color: var(--color-accent-text);
  }
}

.badge {
  position: absolute;
  right: 0.75rem;
}

@media (width < 75em) {
  .sidebar {
    width: 5.75rem;
  }

  .wideOnly {
    display: none;
  }

  .logo {
    justify-content: center;
  }

  .navigation {
    padding-inline: 0.3125rem;
  }

  .link {
    flex-direction: column;
    gap: 0.25rem;
    min-width: 5.125rem;
    padding: 0.625rem 0;
    font-size: 0.75rem;
  }

  .badge {
    top: 0;
    right: 0;
    scale: 0.85;
  }
}

@media (width < 40em) {
  .sidebar,
  .content {
    width: auto;
    height: auto;
  }

  .logo,
  .content > button {
    display: none;
  }

  .navigation {
    flex-direction: row;
  }
}
