.top-bar {
  position: sticky;
  z-index: 1;
  top: 0;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 8px 4px 16px;
  border-bottom: 1px solid var(--outline);
  background: var(--surface);
}
.top-bar strong {
  flex: 1;
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}

.sidebar {
  position: fixed;
  inset: 0 0 0 auto;
  width: min(16.5rem, 88vw);
  height: 100dvh;
  margin: 0;
  padding: 16px 12px;
  flex-direction: column;
  gap: 16px;
  overflow-y: auto;
  border: 0;
  border-right: 1px solid var(--outline);
  background: var(--surface);
  color: inherit;
}
.sidebar:popover-open {
  display: flex;
}
.sidebar .brand {
  min-height: var(--target-size);
  padding-left: 12px;
}
.sidebar .brand button {
  margin-left: auto;
}
.sidebar nav {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 16px;
}
.sidebar nav h2 {
  padding: 0 12px 4px;
  color: var(--text-muted);
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.sidebar footer {
  display: grid;
  gap: 4px;
  padding-top: 12px;
  border-top: 1px solid var(--outline);
}
.sidebar footer p {
  padding: 0 12px;
}
.entity-card {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-button);
  background: var(--background);
  color: inherit;
  line-height: 1.3;
  text-decoration: none;
}
.entity-card strong {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.entity-card > div {
  flex: 1;
  min-width: 0;
}
a.entity-card:hover {
  border-color: var(--primary);
}
.nav-link {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: var(--target-size);
  padding: 4px 12px;
  border: 0;
  border-radius: var(--radius-input);
  background: none;
  color: var(--text-muted);
  font-weight: 500;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}
.nav-link:hover,
.nav-link:active {
  background: var(--neutral-container);
  color: var(--text);
}
.nav-link[aria-current] {
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-weight: 600;
}

/* A click on a popover's backdrop only dismisses it. */
body:has(:popover-open) {
  pointer-events: none;
}
:popover-open {
  pointer-events: auto;
}

.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--card-padding);
  max-width: 76rem;
  margin: 0 auto;
  padding: 24px 16px 48px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}
.page-header > :first-child {
  display: grid;
  flex: 1 1 20rem;
  gap: 4px;
}
.back-link {
  display: inline-flex;
  align-items: center;
  justify-self: start;
  gap: 8px;
  min-height: var(--target-size);
  margin-top: -16px;
  color: var(--text-muted);
  font-weight: 500;
  text-decoration: none;
}
.back-link:hover {
  color: var(--primary);
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.actions:empty,
.page-header p:empty {
  display: none;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--card-padding);
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  gap: var(--card-padding);
}
.narrow,
.page:has(> .narrow) > .alert {
  max-width: 46rem;
}

.standalone {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  min-height: 100dvh;
}
.standalone main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: center;
  gap: 24px;
  width: min(27rem, 100%);
  margin: 0 auto;
  padding: 32px 16px;
}
.standalone main header {
  display: grid;
  gap: 8px;
}
.standalone .nav-link {
  width: auto;
  margin-left: -12px;
}
.introduction {
  display: none;
  align-content: center;
  gap: 32px;
  margin: 16px;
  padding: 64px;
  border-radius: var(--radius-summary);
  background: var(--gradient);
  color: #ffffff;
}
.introduction h2 {
  max-width: 26rem;
  font-size: 2.25rem;
  font-weight: 700;
  line-height: 1.15;
  letter-spacing: -0.02em;
}
.introduction ul {
  display: grid;
  gap: 12px;
  max-width: 26rem;
}
.introduction li {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px;
  border-radius: var(--radius-button);
  background: rgb(15 23 42 / 22%);
}

@media (max-width: 30em) {
  .page-header .actions,
  .page-header .actions > *,
  .page-header .actions .button,
  .standalone .actions > * {
    flex-grow: 1;
  }
  .page-header .actions form {
    display: flex;
  }
}

@media (min-width: 62em) {
  .top-bar,
  .sidebar .brand button {
    display: none;
  }
  .sidebar {
    display: flex;
    inset: 0 auto 0 0;
  }
  .workspace {
    margin-left: 16.5rem;
  }
  .page {
    padding: 40px 40px 64px;
  }
  .standalone {
    grid-template-columns: 1fr 1fr;
  }
  .introduction {
    display: grid;
  }
  .with-aside {
    grid-template-columns: minmax(0, 1fr) minmax(19rem, 32%);
    align-items: start;
  }
}
