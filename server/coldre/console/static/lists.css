.list > li {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 12px var(--card-padding);
}
.list > li + li,
.list.separated > li {
  border-top: 1px solid var(--outline);
}
.list > li:has(input:checked) {
  background: var(--primary-container);
}
.list > li:has(> .icon-only) {
  flex-wrap: nowrap;
}
.list > li:has(> .icon) {
  padding-right: calc(var(--card-padding) + 1.5rem);
}
.list > li > .icon {
  position: absolute;
  top: calc(50% - 0.625rem);
  right: 16px;
  color: var(--text-muted);
  pointer-events: none;
}
.list select {
  flex: 1 1 100%;
  width: auto;
  font-size: 0.875rem;
}
.list > li:not(:has(input:checked)) select {
  display: none;
}
.identity {
  display: flex;
  flex: 1 1 9rem;
  align-items: center;
  gap: 12px;
  min-width: 0;
}
.identity.wide {
  flex-basis: 22rem;
}
.list .details {
  flex: 1 1 17rem;
}
.identity > div,
.identity > span:last-child {
  display: grid;
  grid-template-columns: minmax(0, auto);
  min-width: 0;
}
.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.identity strong {
  font-weight: 600;
}
label.identity {
  min-height: var(--target-size);
  cursor: pointer;
}
.excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  color: var(--text-muted);
  font-size: 0.875rem;
}

/* The link covers its row, so that the whole row is the touch target. */
.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.row-link::after {
  position: absolute;
  content: "";
  inset: 0;
}
.list > li:has(.row-link):hover,
tr:has(.row-link):hover {
  background: var(--background);
}

.changes {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 16px;
  font-size: 0.8125rem;
}
.changes del {
  color: var(--text-muted);
}
.changes ins {
  text-decoration: none;
}
.rules {
  display: grid;
  gap: 8px;
  padding-left: 1.1em;
  color: var(--text-muted);
  font-size: 0.875rem;
  list-style: disc;
}

table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px;
  text-align: left;
}
:is(th, td):first-child {
  padding-left: var(--card-padding);
}
:is(th, td):last-child {
  padding-right: var(--card-padding);
}
th {
  background: var(--background);
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
  white-space: nowrap;
}
tbody tr {
  position: relative;
  border-top: 1px solid var(--outline);
}
td.compact {
  white-space: nowrap;
}
td.row-action {
  position: relative;
  width: 1%;
  padding-block: 0;
}
.top-aligned td {
  min-width: 7rem;
  vertical-align: top;
}
.top-aligned td.name {
  width: 21%;
  min-width: 10rem;
}
.top-aligned td.caption,
.top-aligned td.value {
  min-width: 13rem;
}

@container (max-width: 46rem) {
  thead {
    display: none;
  }
  tbody tr {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(7rem, 100%), 1fr));
    gap: 8px 16px;
    padding: 16px var(--card-padding);
  }
  tbody tr:first-child {
    border-top: 0;
  }
  .card tbody tr td:nth-child(n) {
    width: auto;
    min-width: 0;
    padding: 0;
    white-space: normal;
  }
  td:first-child:not([data-label]),
  td.wide {
    grid-column: 1 / -1;
  }
  td[data-label]::before {
    display: block;
    content: attr(data-label);
    color: var(--text-muted);
    font-size: 0.75rem;
  }
  tr:has(.row-action) td:first-child {
    margin-right: var(--target-size);
  }
  td.row-action {
    position: absolute;
    top: 12px;
    right: 8px;
    width: auto;
  }
}
@container (max-width: 19rem) {
  .identity > .avatar:not(.date) {
    display: none;
  }
}
@container (max-width: 14rem) {
  .identity:has(.date) {
    flex-wrap: wrap;
  }
}
