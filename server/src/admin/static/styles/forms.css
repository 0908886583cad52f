.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}
.field label {
  font-size: 14px;
  font-weight: 600;
}
.control {
  width: 100%;
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-input);
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 16px;
}
select.control {
  padding-right: 36px;
  appearance: none;
  background: var(--surface) url('../icons/chevron-down.svg') no-repeat right 10px center / 18px;
  text-overflow: ellipsis;
}
textarea.control {
  field-sizing: content;
  resize: vertical;
}
input.control[readonly] {
  border-color: var(--border);
  background: var(--surface-muted);
  color: var(--text-muted);
}
.control[aria-invalid='true'] {
  border: 2px solid var(--danger);
}
.control[type='file'] {
  padding: 24px 16px;
  border-style: dashed;
  background: var(--surface-muted);
  cursor: pointer;
}
.control::file-selector-button {
  min-height: 44px;
  margin-right: 12px;
  padding: 0 16px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-button);
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 600;
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 13px;
  font-weight: 600;
}
.field-error .icon {
  width: 16px;
  height: 19px;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.filters input {
  flex: 4 1 240px;
  width: auto;
  min-width: 0;
}
.filters select {
  flex: 1 1 120px;
  width: auto;
  min-width: 0;
}

.filters .button {
  flex: 1 1 0;
}

.form-footer {
  position: sticky;
  bottom: 0;
  padding-block: 12px;
  box-shadow:
    var(--shadow-card),
    0 6px 22px #1a1a2e26;
}

details {
  margin-top: -12px;
}
details:not([open]) {
  margin-bottom: -12px;
}
summary {
  padding: 11px 0;
  color: var(--text-muted);
  font-weight: 600;
  cursor: pointer;
}
