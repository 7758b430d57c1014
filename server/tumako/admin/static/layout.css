.stack { display: flex; flex-direction: column; gap: 16px; }
.columns { display: grid; grid-template-columns: 1fr 360px; align-items: start; gap: 16px; }
.badges { display: flex; flex-wrap: wrap; gap: 6px; }

.shell { display: grid; grid-template-columns: 232px 1fr; gap: 28px; padding: 16px 28px 16px 16px; }
.shell main { width: 100%; max-width: 1180px; margin-inline: auto; padding-block: 12px 32px; }

.dialog { justify-content: center; max-width: 440px; min-height: 92vh; margin: auto; padding: 16px; }
.dialog .brand { justify-content: center; }
.dialog .card { padding: 28px; }

.page-heading,
.toolbar,
.pager {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
}

.pager span { margin-right: auto; }

.sidebar {
  position: sticky;
  top: 16px;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: calc(100vh - 32px);
  padding: 16px 12px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-inline: 4px;
  color: var(--text);
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.sidebar a:hover { text-decoration: none; }
.sidebar nav { display: flex; flex: 1; flex-direction: column; gap: 2px; overflow: auto; }

.sidebar nav a {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding-inline: 12px;
  border-radius: 14px;
  color: var(--text-secondary);
  outline-offset: -2px;
}

.sidebar nav a:hover { background: var(--inset); }
.sidebar nav a[aria-current] { background: var(--accent-gradient); color: var(--on-accent); }

.account { display: flex; align-items: center; gap: 10px; padding-inline: 4px; }
.account strong { display: block; font-size: 0.875rem; }

@media (width < 1100px) {
  .columns { grid-template-columns: 1fr; }
}

@media (width < 800px) {
  .stack, .columns { gap: 12px; }
  .shell { grid-template-columns: 1fr; gap: 4px; padding: 12px 16px; }
  .sidebar { position: static; flex-flow: row wrap; gap: 10px; height: auto; padding: 10px; }
  .sidebar .brand { flex: 1; }
  .sidebar nav { flex: 1 0 100%; flex-flow: row wrap; order: 1; }
  .sidebar nav a { gap: 6px; padding-inline: 10px; font-size: 0.875rem; }
  .sidebar nav .icon { display: none; }
  .account .avatar, .account strong { display: none; }
  .account .link { min-height: 44px; }
}

@media (width < 640px) {
  h1 { font-size: 1.375rem; }
  .dialog .card { padding: 20px; }
}
