:root {
  color-scheme: light dark;
  --canvas: #f8fafc; --card: #fff; --inset: #f1f5f9; --border: #e2e8f0;
  --text: #0f172a; --text-secondary: #475569;
  --accent: #1e3a8a; --accent-tint: #eff6ff; --on-accent: #fff;
  --accent-gradient: linear-gradient(135deg, #254ab0, #172e6e);
  --success: #047857; --success-tint: #e3f7ee; --warning: #9a5b04; --warning-tint: #fef6df;
}

@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #040814; --card: #0d1730; --inset: #132040; --border: #222d46;
    --text: #f8fafc; --text-secondary: #b4c0d3;
    --accent: #f5c451; --accent-tint: #17264d; --on-accent: #040814;
    --accent-gradient: linear-gradient(135deg, #fcdf8a, #f0b232);
    --success: #34d399; --success-tint: #0f3034; --warning: #f5c451; --warning-tint: #2f2c2b;
  }
}

* { box-sizing: border-box; min-width: 0; margin: 0; }

body {
  max-width: 420px; margin: 0 auto; padding: 12px 16px 24px;
  background: var(--canvas); color: var(--text); overflow-wrap: break-word;
  font: 0.875rem/1.45 "DM Sans", Roboto, -apple-system, "Segoe UI", Arial, sans-serif;
}

main { display: grid; gap: 12px; }
h1 { font-size: 1.25rem; line-height: 1.3; letter-spacing: -0.01em; }
h2 { font-size: 1rem; }
p, small { color: var(--text-secondary); }
small { font-size: 0.8125rem; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

svg {
  flex: none; width: 20px; height: 20px; fill: none;
  stroke: currentcolor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
}

header { display: flex; align-items: center; gap: 10px; margin-bottom: 12px; }
header strong { flex: 1 0 auto; font-size: 1.25rem; letter-spacing: -0.02em; }
header small { text-align: right; }

.logo, .symbol { display: grid; flex: none; place-items: center; }
.logo { width: 36px; height: 36px; border-radius: 11px; background: var(--accent-gradient); color: var(--on-accent); }
.symbol { width: 104px; height: 104px; margin-bottom: 12px; border-radius: 32px; background: var(--accent-tint); color: var(--accent); }
.symbol svg { width: 48px; height: 48px; stroke-width: 1.5; }

.card { display: grid; gap: 8px; padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
.message { justify-items: center; padding: 40px 24px; text-align: center; }

.product { gap: 0; padding: 6px; }
.product img { width: 100%; height: 220px; border-radius: 14px; background: var(--inset); object-fit: cover; }
.sold_out img { opacity: 0.5; }
.details { display: grid; gap: 2px; padding: 12px 10px 10px; }
.offer { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px; }
.offer strong { color: var(--accent); font-size: 1.75rem; letter-spacing: -0.02em; }
.badge, .notice { background: var(--warning-tint); color: var(--warning); }
.badge { padding: 4px 10px; border-radius: 8px; font-size: 0.75rem; font-weight: 700; }
.available .badge { background: var(--success-tint); color: var(--success); }
.notice { margin-top: 4px; padding: 10px 12px; border-radius: 12px; }

.button {
  display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 48px; padding: 8px 16px;
  border-radius: 16px; background: var(--accent-tint); color: var(--accent); font-weight: 700; text-decoration: none;
}
.button:active { opacity: 0.8; }
.primary { min-height: 54px; background: var(--accent-gradient); color: var(--on-accent); font-size: 1rem; }

.install code {
  padding: 8px; border: 1px dashed var(--text-secondary); border-radius: 12px; font: inherit;
  font-size: 1.25rem; font-weight: 700; letter-spacing: 0.2em; text-align: center; user-select: all;
}
