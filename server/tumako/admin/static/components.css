.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.logo,
.tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 13px;
  object-fit: cover;
}

.logo { background: var(--accent-gradient); color: var(--on-accent); }

.avatar {
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 700;
}

.badge,
.count {
  display: inline-block;
  padding: 3px 9px;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}

.count {
  margin-left: auto;
  padding: 1px 7px;
  border-radius: 99px;
  background: var(--danger-fill);
  color: var(--on-hero);
}

.card { padding: 20px; border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
.media { display: flex; align-items: center; gap: 12px; }

.banner { display: flex; gap: 12px; padding: 12px 16px; border-radius: 16px; }
.banner strong { display: block; }
.banner span { color: var(--text); }

.empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding-block: 40px;
  color: var(--text-secondary);
  text-align: center;
}

.hero {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 16px 32px;
  padding: 28px;
  border-radius: 24px;
  background:
    radial-gradient(circle at 100% -40px, rgb(255 255 255 / 8%) 170px, transparent 171px),
    var(--hero-gradient);
  color: var(--on-hero);
}

.hero h2, .hero dt { color: var(--on-hero-secondary); font-size: 0.8125rem; font-weight: 400; }
.hero .metric { font-size: 2.5rem; }
.hero dl { display: flex; flex-wrap: wrap; gap: 8px 40px; }
.hero dd { font-size: 1.375rem; font-weight: 700; }

.queues { display: grid; grid-template-columns: repeat(auto-fit, minmax(136px, 1fr)); gap: 12px; }
.queue { display: grid; grid-template-columns: 1fr auto; align-content: start; gap: 4px; color: var(--text); }
.queue:hover { border-color: var(--accent); text-decoration: none; }
.queue .muted { grid-column: 1 / -1; }

.facts div { display: flex; justify-content: space-between; gap: 16px; padding-block: 9px; }
.facts div:first-child { padding-top: 0; }
.facts div:last-child { padding-bottom: 0; }
.facts div + div { border-top: 1px solid var(--border); }
.facts dt { flex: none; max-width: 70%; color: var(--text-secondary); }
.facts dd { font-weight: 700; text-align: right; }

.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 12px; }
.gallery { display: grid; grid-template-columns: repeat(auto-fill, minmax(120px, 1fr)); gap: 12px; }
.photos img, .gallery img { display: block; width: 100%; border-radius: 14px; background: var(--inset); }
.photos img { max-height: 400px; object-fit: contain; }
.gallery small { padding-top: 6px; }
.photos figcaption { padding-top: 8px; color: var(--text-secondary); font-size: 0.8125rem; text-align: center; }

.timeline { padding: 0; list-style: none; }

.timeline li {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 6px 12px;
  padding: 0 0 14px 26px;
}

.timeline li:last-child { padding-bottom: 0; }
.timeline blockquote { width: 100%; }
.timeline li::before, .timeline li::after { position: absolute; background: var(--success); content: ""; }
.timeline li::before { top: 5px; left: 0; width: 12px; height: 12px; border-radius: 50%; }
.timeline li:not(:last-child)::after { top: 12px; bottom: -8px; left: 5px; width: 2px; }
.timeline li:last-child::before { background: var(--accent); box-shadow: 0 0 0 4px var(--accent-tint); }

table { width: 100%; border-collapse: collapse; }
th { padding: 0 16px 10px 0; color: var(--text-secondary); font-size: 0.8125rem; text-align: left; white-space: nowrap; }
td { padding: 12px 16px 12px 0; }
td.muted { white-space: nowrap; }
td .stack { align-items: end; }
tbody tr { border-top: 1px solid var(--border); }
tbody tr:last-child td { padding-bottom: 0; }
th:last-child, td:last-child { padding-right: 0; text-align: right; }

@media (width < 640px) {
  .card { padding: 14px; }
  .hero { padding: 18px; }
  .hero dl { flex: 1 0 100%; justify-content: space-between; gap: 8px; }
  .photos { gap: 8px; }
  thead { display: none; }
  tbody tr { display: flex; flex-wrap: wrap; align-items: center; gap: 6px 12px; padding-block: 12px; }
  tbody tr:first-child { padding-top: 0; border-top: 0; }
  tbody tr:last-child { padding-bottom: 0; }
  td { padding: 0; }
  td:first-child { width: 100%; }
  td:last-child { margin-left: auto; }
}
