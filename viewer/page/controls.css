button,
.chip {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--size-touchTarget);
  min-height: var(--size-touchTarget);
  padding: 4px 16px;
  border: 0;
  border-radius: var(--radius-round);
  background: var(--colour-control);
  color: var(--colour-text);
  font: var(--font-label);
}
button {
  cursor: pointer;

  &:active,
  &:disabled {
    opacity: var(--opacity-pressed);
  }
  @media (hover: hover) {
    &:hover {
      box-shadow: inset 0 0 0 100px var(--colour-card);
    }
  }
}
.large {
  width: 100%;
  min-height: var(--size-largeButton);
}
.primary {
  background: linear-gradient(to right, var(--colour-accent), var(--colour-accentEnd));
  color: var(--colour-textInverse);
  font: var(--font-button);
}
.floating,
.chip {
  background: var(--colour-floating);
}

.chip::before {
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: var(--radius-round);
  background: var(--colour-textSecondary);
  content: '';
}
:is([data-status='idle'], [data-status='scanning']) .chip::before {
  content: none;
}
[data-status='connecting'] .chip::before {
  background: var(--colour-warning);
}
:is([data-status='connected'], [data-status='streaming']) .chip::before {
  background: var(--colour-success);
}

label {
  display: block;
  margin-bottom: 4px;
  font: var(--font-label);
}
input {
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--colour-track);
  border-radius: var(--radius-card);
  background: var(--colour-card);
  color: var(--colour-text);
  font: var(--font-lead);

  &::placeholder {
    color: var(--colour-textSecondary);
    opacity: 0.8;
  }
  &:focus-visible {
    outline-offset: -1px;
  }
  &[aria-invalid='true'] {
    border-color: var(--colour-danger);
    outline-color: var(--colour-danger);
  }
}
.error:not(:empty) {
  padding: 8px 4px 0;
  color: var(--colour-danger);
}
.divider {
  display: flex;
  align-items: center;
  gap: 12px;

  &::before,
  &::after {
    flex: 1;
    border-top: 1px solid var(--colour-control);
    content: '';
  }
}

.icon-disc {
  display: flex;
  margin-bottom: 8px;
  padding: 20px;
  border-radius: var(--radius-round);
  background: var(--colour-control);
  color: var(--colour-accent);
  font-size: 28px;
}

.row {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: start;
  gap: 2px 12px;
  width: 100%;
  padding: 12px;
  border: 1px solid transparent;
  border-radius: var(--radius-card);
  background: var(--colour-card);
  font: var(--font-body);
  text-align: left;
  scroll-margin: 4px 0 16px;

  &[aria-pressed='true'] {
    border-color: var(--colour-textSecondary);
  }
}
.row-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 8px;
}
.badge {
  display: grid;
  grid-row: span 2;
  place-items: center;
  width: 2em;
  height: 2em;
  border-radius: var(--radius-round);
  color: var(--colour-textInverse);
  font: var(--font-label);

  svg {
    width: 1em;
  }
}
.legend-entry {
  display: flex;
  align-items: baseline;
  gap: 8px;
}
.dot {
  flex: none;
  width: 12px;
  height: 12px;
  border-radius: var(--radius-round);
}
