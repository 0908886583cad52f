* {
  box-sizing: border-box;
}
html {
  scroll-padding-block: 96px;
}
body {
  margin: 0;
  min-height: 100dvh;
  background: linear-gradient(
    var(--background-top),
    var(--background-middle) 260px,
    var(--background-bottom) 860px
  );
  color: var(--text-primary);
  font:
    400 15px/1.5 Pretendard,
    system-ui,
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
  padding: 0;
}
ul,
ol {
  list-style: none;
}
h1 {
  font-size: 28px;
  line-height: 34px;
  font-weight: 800;
  letter-spacing: -0.6px;
}
h2 {
  font-size: 17px;
  font-weight: 800;
  letter-spacing: -0.2px;
}
h3,
strong,
dt {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: inherit;
}
code {
  font:
    13px ui-monospace,
    monospace;
}
:focus-visible {
  outline: 2px solid var(--action-primary);
  box-shadow: 0 0 0 6px var(--accent);
}

.muted {
  color: var(--text-muted);
}
.footnote {
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 400;
}
.multiline {
  white-space: pre-line;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
picture {
  display: flex;
}

.shell {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  gap: 32px;
  align-items: start;
  max-width: 1480px;
  margin: auto;
  padding: 20px 32px 20px 20px;
}
.shell main {
  padding: 12px 0 32px;
}
.sidebar {
  position: sticky;
  top: 20px;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: calc(100dvh - 40px);
  overflow-y: auto;
  padding: 16px 12px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: var(--shadow-card);
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 8px;
  line-height: 1.2;
  text-decoration: none;
}
.brand strong {
  display: block;
  font-size: 19px;
  font-weight: 800;
  letter-spacing: -0.4px;
}
.navigation {
  display: grid;
  gap: 4px;
}
.navigation-link {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 14px;
  background: none;
  color: var(--text-muted);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.navigation-link:hover {
  background: var(--surface-muted);
  color: var(--text-primary);
}
.navigation-link[aria-current='page'] {
  background: var(--action-primary);
  color: var(--text-on-action);
}
.navigation-link[aria-current='page'] .icon {
  color: light-dark(var(--accent), var(--text-on-action));
}
.navigation-link .badge {
  margin-left: auto;
}
.account {
  margin-top: auto;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.account p {
  padding: 0 12px 8px;
}

.standalone {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  place-content: center;
  gap: 20px;
  min-height: 100dvh;
  padding: 20px;
}
.standalone > :not(main) {
  justify-self: center;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.stack-tight {
  gap: 8px;
}
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.cluster-spread {
  justify-content: space-between;
  gap: 12px 16px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 250px), 1fr));
  gap: 16px 20px;
  align-items: start;
}
.columns-narrow {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 170px), 1fr));
}
.back-link {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  min-height: 44px;
  margin: -12px 0 0 -6px;
  color: var(--text-muted);
  font-weight: 600;
  text-decoration: none;
}
.with-aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  gap: 20px;
  align-items: start;
}

@media (max-width: 1180px) {
  .with-aside {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 860px) {
  .shell {
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
    padding: 12px;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 8px 0;
    height: auto;
    padding: 12px 8px 8px;
  }
  .navigation {
    order: 1;
    grid-template-columns: repeat(auto-fit, minmax(86px, 1fr));
    width: 100%;
  }
  .navigation .navigation-link {
    position: relative;
    flex-direction: column;
    gap: 2px;
    padding: 6px 4px;
    font-size: 12px;
  }
  .navigation .badge {
    position: absolute;
    top: 2px;
    left: calc(50% + 12px);
    min-height: 20px;
    padding: 0 6px;
  }
  .account {
    display: flex;
    margin: 0;
    padding: 0;
    border: 0;
    font-size: 13px;
  }
  .account .navigation-link {
    min-width: 44px;
    padding: 0 6px;
  }
  .account p,
  .account .icon {
    display: none;
  }
  .sidebar .brand {
    gap: 8px;
    padding: 0 4px;
  }
}
