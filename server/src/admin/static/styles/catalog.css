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
  white-space: nowrap;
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
.flashcard ol {
  padding-left: 16px;
  list-style: decimal;
}
.flashcard .banner {
  font-size: 14px;
  font-weight: 400;
}

@media (max-width: 600px) {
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
