:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #ffffff;
  --outline: #e2dff5;
  --input-outline: #7f8aa0;
  --primary: #7c3aed;
  --on-primary: #ffffff;
  --primary-container: #ede9fe;
  --on-primary-container: #5b21b6;
  --text: #0f172a;
  --text-muted: #55627a;
  --neutral-container: #eef1f6;
  --valid: #166534;
  --valid-container: #dcfce7;
  --expiring: #92400e;
  --expiring-container: #fef3c7;
  --expired: #b91c1c;
  --expired-container: #fee2e2;
  --gradient: linear-gradient(135deg, #7c3aed, #4c1d95);
  --shadow: 0 24px 64px rgb(15 23 42 / 25%);
  --radius-badge: 8px;
  --radius-input: 12px;
  --radius-button: 16px;
  --radius-card: 20px;
  --radius-summary: 24px;
  --card-padding: clamp(16px, 3vw, 24px);
  --target-size: 44px;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1a2338;
    --outline: #2b3650;
    --input-outline: #6b7a96;
    --primary: #c4a1fb;
    --on-primary: #1e1040;
    --primary-container: #33245c;
    --on-primary-container: #d9c3fd;
    --text: #e2e8f0;
    --text-muted: #9aa8bf;
    --neutral-container: #252f47;
    --valid: #34d399;
    --valid-container: #0c3a32;
    --expiring: #fbbf24;
    --expiring-container: #3f3012;
    --expired: #fca5a5;
    --expired-container: #4a1d27;
    --shadow: 0 24px 64px rgb(0 0 0 / 55%);
  }
}
@media (pointer: coarse) {
  :root {
    --target-size: 48px;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.5 -apple-system,
    "Segoe UI",
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure {
  margin: 0;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
h1 {
  font-size: clamp(1.3rem, 7.5vw, 1.75rem);
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2,
h3 {
  font-size: 1rem;
  font-weight: 600;
}
a {
  color: var(--primary);
}
button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
}
svg {
  flex: none;
}
.icon {
  width: 1.25rem;
  height: 1.25rem;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
::backdrop {
  background: rgb(15 23 42 / 60%);
}

.muted {
  color: var(--text-muted);
}
.caption {
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.monospace {
  font-family: ui-monospace, "SF Mono", Consolas, "Liberation Mono", monospace;
  font-size: 0.9em;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.skip-link:focus {
  position: fixed;
  z-index: 2;
  inset: 8px auto auto 8px;
  padding: 12px 16px;
  border-radius: var(--radius-input);
  background: var(--surface);
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
@media (prefers-reduced-motion: no-preference) {
  a,
  button {
    transition:
      background-color 200ms,
      border-color 200ms;
  }
  :popover-open,
  .alert {
    animation: fade-in 200ms;
  }
}
