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
  text-wrap: balance;
  max-width: 420px;
  margin-bottom: 12px;
}

@media (max-width: 600px) {
  .metrics {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }
  .card:not(.list, .state) {
    padding: 16px;
  }
}
