.card {
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-card);
}
.hero {
  padding: 24px;
  border-radius: var(--radius-large);
  background: var(--surface-inverse);
  color: var(--text-on-inverse);
}
.hero p,
.hero dt {
  color: var(--text-on-inverse-muted);
}
.metrics {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 40px;
}
.metrics dd {
  font-size: 34px;
  line-height: 40px;
  font-weight: 800;
  letter-spacing: -1px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-button);
  background: var(--surface);
  color: var(--text-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
  transition: scale 100ms;
}
.button:hover {
  filter: brightness(0.96);
}
.button:active {
  scale: 0.98;
}
.button[aria-busy='true'] {
  opacity: 0.6;
  pointer-events: none;
}
.button-primary {
  padding: 0 20px;
  border-color: transparent;
  background: var(--action-primary);
  color: var(--text-on-action);
}
.button-accent {
  min-height: 52px;
  padding: 0 24px;
  border-color: transparent;
  background: var(--accent);
  color: var(--text-on-accent);
}
.button-danger {
  border-color: transparent;
  background: var(--danger-subtle);
  color: var(--danger);
}

.badge,
.tile,
.banner {
  background: var(--tint, var(--surface-muted));
  color: var(--tone, var(--text-muted));
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 26px;
  padding: 0 10px;
  border-radius: 13px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.badge .icon {
  width: 14px;
  height: 14px;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-input);
}
.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-button);
  font-weight: 600;
}
.banner .icon {
  margin-top: 1px;
}

.list {
  padding: 8px;
}
.list > li + li {
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 60px;
  padding: 10px 12px;
  border-radius: 14px;
  text-decoration: none;
}
a.row:hover {
  background: var(--surface-muted);
}
.row-body {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  min-width: 0;
}
.row-text {
  flex: 1 1 260px;
  min-width: 0;
}

.quotation {
  margin: 0;
  padding: 12px 16px;
  border-radius: var(--radius-input);
  background: var(--surface-muted);
}

.segments {
  display: inline-flex;
  padding: 4px;
  border-radius: 18px;
  background: var(--surface);
  box-shadow: var(--shadow-card);
}
.segments a {
  display: grid;
  place-items: center;
  min-width: 96px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 14px;
  color: var(--text-muted);
  font-weight: 600;
  text-decoration: none;
}
.segments a[aria-current='true'] {
  background: var(--action-primary);
  color: var(--text-on-action);
}

.state {
  align-items: center;
  gap: 8px;
  padding: 32px 20px 48px;
  text-align: center;
}
.state h2 {
  font-size: 22px;
}
.state p {
  max-width: 420px;
  margin-bottom: 12px;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 14px;
}
.table :is(th, td) {
  padding: 10px 16px 10px 0;
  text-align: left;
  vertical-align: top;
}
.table thead th {
  padding-top: 0;
  color: var(--text-muted);
  font-size: 12px;
}
.table th {
  font-weight: 600;
}
.table tbody tr {
  border-top: 1px solid var(--border);
}
.table .unbroken {
  white-space: nowrap;
}
.difference {
  display: grid;
  grid-template-columns: 170px minmax(0, 1fr);
  gap: 4px 12px;
  font-size: 14px;
}
.difference dt {
  padding-top: 6px;
  color: var(--text-muted);
  font-size: 13px;
}
.difference dd {
  gap: 4px 8px;
  align-items: stretch;
}
.difference :is(del, ins) {
  position: relative;
  padding: 6px 10px 6px 28px;
  border-radius: 8px;
  background: var(--tint);
  text-decoration: none;
  white-space: pre-line;
}
.difference :is(del, ins)::before {
  position: absolute;
  left: 10px;
  color: var(--tone);
  font-weight: 800;
}
.difference del::before {
  content: '−';
}
.difference ins::before {
  content: '+';
}

.flashcard {
  margin-bottom: 14px;
  padding: 24px;
  border-radius: var(--radius-large);
  box-shadow:
    var(--shadow-card),
    0 18px 0 -10px var(--accent),
    0 34px 0 -20px var(--surface-inverse);
}
.flashcard-prompt {
  font-size: 17px;
  line-height: 26px;
  font-weight: 600;
}
.flashcard-blank {
  padding: 0 20px;
  border: 1px dashed;
  border-radius: 8px;
  background: var(--accent-subtle);
  color: var(--text-on-accent-subtle);
}
.flashcard-option {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  padding: 10px 12px;
  border: 1px solid var(--tone, var(--border));
  border-radius: var(--radius-input);
  background: var(--tint);
  color: var(--tone);
  font-size: 14px;
  font-weight: 600;
}
.flashcard-answer {
  font-size: 19px;
  font-weight: 800;
  text-decoration: underline var(--accent) 4px;
  text-underline-offset: 5px;
  text-decoration-skip-ink: none;
}
.flashcard .banner {
  font-size: 14px;
  font-weight: 400;
}

@media (max-width: 600px) {
  .card:not(.list, .state) {
    padding: 16px;
  }
  .difference {
    grid-template-columns: minmax(0, 1fr);
  }
  .table thead {
    display: none;
  }
  .table tr {
    display: block;
    padding: 8px 0;
  }
  .table tbody tr:first-child {
    border: 0;
  }
  .table :is(th, td) {
    display: grid;
    grid-template-columns: 84px minmax(0, 1fr);
    gap: 8px;
    padding: 2px 0;
  }
  .table td::before {
    content: attr(data-label);
    color: var(--text-muted);
  }
  .table .unbroken {
    white-space: normal;
  }
}
