.summary {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr));
  gap: 12px;
  padding: var(--card-padding);
  border-radius: var(--radius-summary);
  background: var(--gradient);
  color: #ffffff;
}
.summary a {
  display: grid;
  align-content: start;
  padding: 16px;
  border-radius: var(--radius-button);
  background: rgb(15 23 42 / 22%);
  color: inherit;
  text-decoration: none;
}
.summary a:hover,
.summary a:active {
  background: rgb(15 23 42 / 36%);
}
.summary a:focus-visible {
  outline-color: #ffffff;
}
.summary span {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 500;
}
.summary strong {
  font-size: 2.25rem;
  line-height: 1.3;
  letter-spacing: -0.02em;
}
.summary small {
  font-size: 0.8125rem;
}

@media (max-width: 44em) {
  .summary {
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    padding: 12px;
  }
  .summary a {
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    column-gap: 12px;
    padding: 12px 16px;
  }
  .summary strong {
    grid-area: 1 / 2 / 3;
    font-size: 1.75rem;
  }
  .summary svg {
    display: none;
  }
}

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(6.5rem, 100%), 1fr));
  gap: 12px;
}
.statistics .card-body {
  height: 100%;
  grid-template-rows: 1fr;
  gap: 0;
  padding: clamp(12px, 2vw, 24px);
  font-size: 0.875rem;
  overflow-wrap: normal;
}
.statistics strong {
  font-size: 1.75rem;
  line-height: 1.3;
}

.progress {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.progress span {
  min-width: 3.6em;
}
.progress svg {
  width: 64px;
  height: 6px;
  border-radius: 3px;
  background: var(--outline);
  fill: var(--primary);
}
.progress.complete svg {
  fill: var(--valid);
}

.ring {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
}
.ring > div {
  flex: 1 1 8rem;
}
.ring svg {
  width: 5rem;
  height: 5rem;
}
.ring circle {
  fill: none;
  stroke: var(--primary-container);
  stroke-width: 10;
}
.ring circle + circle {
  stroke: var(--primary);
  stroke-linecap: round;
}
.ring text {
  fill: var(--text);
  font-size: 22px;
  font-weight: 700;
  text-anchor: middle;
}

.bar-chart {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: clamp(4px, 2cqi, 24px);
}
.bar-chart li {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 4px;
  color: var(--text-muted);
  font-size: 0.75rem;
  white-space: nowrap;
}
.bar-chart strong {
  color: var(--text);
  font-weight: 600;
}
.bar-chart svg {
  width: 100%;
  height: 112px;
  border-radius: var(--radius-badge);
  background: var(--background);
  fill: var(--primary);
}
@container (max-width: 30rem) {
  .bar-chart li:nth-child(-n + 6) {
    display: none;
  }
}
@container (max-width: 14rem) {
  .bar-chart li:nth-child(-n + 8) {
    display: none;
  }
}
