.card {
  container-type: inline-size;
  border: 1px solid var(--outline);
  border-radius: var(--radius-card);
  background: var(--surface);
  overflow: clip;
}
.card-header,
.card-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 12px var(--card-padding);
}
.card-header {
  min-height: 68px;
  border-bottom: 1px solid var(--outline);
}
.card-header:only-child {
  border-bottom: 0;
}
.card-header > h2 {
  flex: 1 1 5.5rem;
}
.card-header > p {
  flex: 1 1 12rem;
}
.card-header > .quiet {
  margin-inline: -12px;
}
.card-footer .primary {
  padding-inline: 24px;
}
.card-footer {
  border-top: 1px solid var(--outline);
}
.card-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: var(--card-padding);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--target-size);
  min-height: var(--target-size);
  padding: 0.4em 16px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-button);
  background: var(--surface);
  color: var(--text);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}
.button.tonal {
  border-color: transparent;
  background: var(--primary-container);
  color: var(--on-primary-container);
}
.button.danger {
  border-color: transparent;
  background: var(--expired-container);
  color: var(--expired);
}
.button.quiet {
  padding-inline: 12px;
  border-color: transparent;
  background: none;
  color: var(--primary);
}
.button.icon-only {
  padding: 0;
  border-color: transparent;
  background: none;
  color: var(--text-muted);
}
.button:hover {
  box-shadow: inset 0 0 0 100vmax rgb(124 58 237 / 9%);
}
.button:active,
[aria-busy] .button {
  opacity: 0.7;
}
.button[aria-disabled] {
  opacity: 0.4;
  pointer-events: none;
}

.tone-neutral {
  background: var(--neutral-container);
  color: var(--text-muted);
}
.tone-primary {
  background: var(--primary-container);
  color: var(--on-primary-container);
}
.tone-valid {
  background: var(--valid-container);
  color: var(--valid);
}
.tone-expiring {
  background: var(--expiring-container);
  color: var(--expiring);
}
.tone-expired {
  background: var(--expired-container);
  color: var(--expired);
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 8px;
  border-radius: var(--radius-badge);
  font-size: 0.75rem;
  font-weight: 600;
  overflow-wrap: normal;
}
.badge svg {
  width: 0.875rem;
  height: 0.875rem;
}
.alert {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-button);
  font-weight: 500;
}
.alert svg {
  margin-top: 0.1rem;
}
.avatar {
  display: grid;
  flex: none;
  place-content: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: var(--radius-input);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.15;
  text-align: center;
  text-transform: uppercase;
  white-space: nowrap;
}
.avatar.date {
  width: 3.25rem;
  height: 3.25rem;
  font-size: 0.6875rem;
}
.avatar.date strong {
  font-size: 1.125rem;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px var(--card-padding);
  text-align: center;
}
.empty-state > span {
  display: grid;
  place-content: center;
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  border-radius: 50%;
}
.empty-state > span svg {
  width: 32px;
  height: 32px;
}
.empty-state p {
  max-width: 26rem;
  color: var(--text-muted);
}
.empty-state .actions {
  justify-content: center;
  margin-top: 12px;
}

.details {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(7rem, 100%), 1fr));
  gap: 16px;
}
.details dt {
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.details dd {
  font-weight: 500;
}

.dialog {
  width: min(27rem, 100vw - 32px);
  max-height: 90dvh;
  padding: 24px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-summary);
  background: var(--surface);
  box-shadow: var(--shadow);
  color: var(--text);
  font-weight: 400;
  text-align: left;
}
.dialog h2 {
  margin-bottom: 8px;
  font-size: 1.25rem;
}
.dialog .actions {
  justify-content: end;
  margin-top: 24px;
}
