.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(15rem, 100%), 1fr));
  gap: 16px;
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field > label,
.field > legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}
.field > legend {
  margin-bottom: 4px;
}
.field > label .caption {
  font-weight: 400;
}
.input {
  width: 100%;
  min-width: 0;
  min-height: var(--target-size);
  padding: 8px 12px;
  border: 1px solid var(--input-outline);
  border-radius: var(--radius-input);
  background: var(--surface);
  font-size: 1rem;
}
.input::placeholder {
  color: var(--text-muted);
}
.input:focus {
  border-color: var(--primary);
  outline: 1px solid var(--primary);
  outline-offset: 0;
}
.input[aria-invalid] {
  border-color: var(--expired);
  outline-color: var(--expired);
}
select.input {
  padding-right: 36px;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, currentcolor 50%) right 21px
      center / 5px 5px no-repeat,
    linear-gradient(135deg, currentcolor 50%, transparent 50%) right 16px
      center / 5px 5px no-repeat,
    var(--surface);
  text-overflow: ellipsis;
}
textarea.input {
  resize: vertical;
}
.input.code {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.4em;
  text-align: center;
}
.input[type="file"] {
  padding: var(--card-padding);
  border-style: dashed;
  border-radius: var(--radius-button);
  background: var(--background);
  color: var(--text-muted);
  font-size: 0.9375rem;
  cursor: pointer;
}
.input::file-selector-button {
  min-height: var(--target-size);
  margin-right: 12px;
  padding: 4px 16px;
  border: 0;
  border-radius: var(--radius-button);
  background: var(--primary-container);
  color: var(--on-primary-container);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.field-error {
  display: flex;
  gap: 4px;
  color: var(--expired);
  font-size: 0.8125rem;
  font-weight: 500;
}
.field-error svg {
  width: 1rem;
  height: 1rem;
  margin-top: 0.1rem;
}

input:is([type="checkbox"], [type="radio"]) {
  display: grid;
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  margin: 0;
  border: 2px solid var(--input-outline);
  border-radius: 0.375rem;
  appearance: none;
  cursor: pointer;
}
input:is([type="checkbox"], [type="radio"]):checked {
  border-color: var(--primary);
  background: var(--primary);
}
input:checked::before {
  content: "";
  background: var(--on-primary);
  clip-path: polygon(12% 52%, 23% 41%, 41% 59%, 78% 20%, 89% 31%, 41% 81%);
}
input[type="radio"] {
  border-radius: 50%;
}
input[type="radio"]::before {
  clip-path: circle(25%);
}
@media (forced-colors: active) {
  input:is([type="checkbox"], [type="radio"]) {
    appearance: auto;
  }
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.choice {
  display: flex;
  flex: 1 1 9rem;
  align-items: center;
  gap: 12px;
  min-height: var(--target-size);
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-input);
  font-weight: 500;
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
}
.choice .caption {
  display: block;
  font-weight: 400;
}

.search {
  position: relative;
  display: flex;
  flex: 1 1 16rem;
  align-items: center;
}
.search .input {
  padding-right: var(--target-size);
  text-overflow: ellipsis;
}
.search .button {
  position: absolute;
  right: 0;
}
.chip {
  display: inline-flex;
  align-items: center;
  min-height: var(--target-size);
  padding: 4px 16px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-summary);
  color: var(--text);
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
}
.chip:hover,
.chip:active {
  border-color: var(--primary);
}
.chip[aria-current] {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}
.sticky-footer {
  position: sticky;
  bottom: 0;
  background: var(--surface);
}
@media (max-height: 30em) {
  .sticky-footer {
    position: static;
  }
}
