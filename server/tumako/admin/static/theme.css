/* The colours are the app's, from src/design-system/tokens/colors.ts. */
:root {
  color-scheme: light dark;
  --canvas: #f8fafc;
  --card: #fff;
  --inset: #f1f5f9;
  --border: rgb(15 23 42 / 10%);
  --border-strong: #8492a6;
  --text: #0f172a;
  --text-secondary: #475569;
  --accent: #1e3a8a;
  --accent-tint: #eff6ff;
  --accent-gradient: linear-gradient(135deg, #254ab0, #172e6e);
  --on-accent: #fff;
  --hero-gradient: linear-gradient(120deg, #12245a, #1c3987, #254ab0);
  --on-hero: #fff;
  --on-hero-secondary: #dbe4ff;
  --gold: #f5c451;
  --danger-fill: #b91c1c;
  --success: #047857;
  --success-tint: #e3f7ee;
  --warning: #9a5b04;
  --warning-tint: #fef6df;
  --danger: #b91c1c;
  --danger-tint: #fef0f0;
  --info: #0369a1;
  --info-tint: #e8f5fe;
}

@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #040814;
    --card: #0d1730;
    --inset: #132040;
    --border: rgb(148 163 184 / 16%);
    --border-strong: #64748b;
    --text: #f8fafc;
    --text-secondary: #b4c0d3;
    --accent: #f5c451;
    --accent-tint: #17264d;
    --accent-gradient: linear-gradient(135deg, #fcdf8a, #f0b232);
    --on-accent: #040814;
    --success: #34d399;
    --success-tint: #0f3034;
    --warning: #f5c451;
    --warning-tint: #2f2c2b;
    --danger: #f87171;
    --danger-tint: #331e31;
    --info: #60a5fa;
    --info-tint: #11284b;
  }
}

* { box-sizing: border-box; min-width: 0; margin: 0; }

body {
  background: var(--canvas);
  color: var(--text);
  font: 0.9375rem/1.45 "DM Sans", -apple-system, "Segoe UI", Roboto, "Helvetica Neue", Arial, sans-serif;
  overflow-wrap: anywhere;
}

h1 { font-size: 1.75rem; line-height: 1.25; letter-spacing: -0.02em; }
h2 { font-size: 1.0625rem; letter-spacing: -0.01em; }
a { color: var(--accent); font-weight: 700; text-decoration: none; }
a:hover { text-decoration: underline; }
small { display: block; color: var(--text-secondary); font-size: 0.8125rem; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

blockquote {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--inset);
  white-space: pre-line;
}

.muted { color: var(--text-secondary); font-weight: 400; }
.gold { color: var(--gold); }
.amount { font-weight: 700; font-variant-numeric: tabular-nums; white-space: nowrap; }
.metric { font-size: 2rem; font-weight: 700; line-height: 1.2; letter-spacing: -0.02em; }

.accent { background: var(--accent-tint); color: var(--accent); }
.success { background: var(--success-tint); color: var(--success); }
.warning { background: var(--warning-tint); color: var(--warning); }
.danger { background: var(--danger-tint); color: var(--danger); }
.info { background: var(--info-tint); color: var(--info); }
.neutral { background: var(--inset); color: var(--text-secondary); }
