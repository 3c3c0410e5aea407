button,
input {
  min-height: 44px;
  border-radius: 12px;
  color: var(--textPrimary);
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 1px;
}

button {
  min-width: 64px;
  padding: 0 12px;
  border: 0;
  background: var(--surfacePressed);
  font-size: 14px;
  font-weight: 700;
  cursor: pointer;
}

button:hover {
  filter: brightness(1.15);
}

button:active,
button:disabled {
  opacity: 0.7;
}

button:disabled {
  cursor: default;
}

button.primary {
  background: var(--primary);
  color: var(--textOnAccent);
}

button.copy {
  position: relative;
  background: var(--surfaceRaised);
  color: var(--link);
  font-weight: 500;
}

button.otp {
  font-size: 24px;
  font-weight: 700;
  letter-spacing: 2px;
}

button.copy[data-copied='true']::after {
  content: 'Copied';
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  border-radius: inherit;
  background: var(--primarySurface);
  color: var(--success);
  font-size: 14px;
  letter-spacing: 0;
}

.sizes button {
  background: none;
  color: var(--textSecondary);
  font-weight: 500;
}

.sizes button[aria-pressed='true'] {
  background: var(--surface);
  color: var(--textPrimary);
}

form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}

label {
  display: grid;
  flex: 1 1 0;
  gap: 4px;
  color: var(--textSecondary);
  font-size: 13px;
  line-height: 18px;
}

input {
  width: 100%;
  padding: 0 12px;
  border: 1px solid var(--border);
  background: var(--background);
  font-size: 16px;
}

input::placeholder {
  color: var(--textDisabled);
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

.error {
  flex-basis: 100%;
  color: var(--danger);
  font-size: 14px;
}

.badge {
  margin-left: 8px;
  padding: 3px 8px;
  border-radius: 8px;
  font-size: 12px;
  font-weight: 700;
  vertical-align: 1px;
  white-space: nowrap;
}

.banner {
  padding: 12px 16px;
  border-radius: 12px;
}

.success {
  background: var(--successTint);
  color: var(--success);
}

.warning,
.banner {
  background: var(--warningTint);
  color: var(--warning);
}

.danger {
  background: var(--dangerTint);
  color: var(--danger);
}

.info {
  background: var(--infoTint);
  color: var(--link);
}

.neutral {
  background: var(--neutralTint);
  color: var(--textSecondary);
}
