button, input, textarea { color: inherit; font: inherit; }
button, summary, .option { cursor: pointer; }

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-height: 46px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  font-weight: 700;
  white-space: nowrap;
}

.button:hover { filter: brightness(1.1); text-decoration: none; }
.button:active { transform: scale(0.98); }
.button.primary { background: var(--accent-gradient); color: var(--on-accent); }
.button.secondary { border: 1px solid var(--border); background: var(--card); color: var(--text); }
.button.secondary:hover { background: var(--inset); filter: none; }
.button.destructive { background: var(--danger-fill); color: var(--on-hero); }

.link { padding: 0; border: 0; background: none; color: var(--accent); font-size: 0.875rem; font-weight: 700; }
.link:hover { text-decoration: underline; }

input:not([type="radio"], [type="checkbox"]),
textarea {
  width: 100%;
  min-height: 46px;
  padding: 10px 14px;
  border: 1px solid var(--border-strong);
  border-radius: 12px;
  background: var(--card);
}

textarea { min-height: 96px; resize: vertical; }
::placeholder { color: var(--text-secondary); }

.field, fieldset { display: grid; gap: 6px; padding: 0; border: 0; }
.field > label, legend { padding: 0; font-weight: 700; }
legend { margin-bottom: 6px; }
.field [aria-invalid="true"] { border-color: var(--danger); }
.field .error { color: var(--danger); }
.field small:empty { display: none; }

.option { display: flex; gap: 10px; padding: 12px; border: 1px solid var(--border); border-radius: 12px; }
.option input { flex: none; width: 18px; height: 20px; accent-color: var(--accent); }
.option:has(:checked) { border-color: var(--accent); background: var(--accent-tint); }

details { border: 1px solid var(--border); border-radius: 14px; }
details form { padding: 0 14px 14px; }
details[open] summary .icon { rotate: 180deg; }

summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  padding-inline: 14px;
  border-radius: 14px;
  color: var(--danger);
  font-weight: 700;
}

.search { display: flex; flex: 0 1 360px; gap: 8px; }
.tabs { display: flex; flex-wrap: wrap; gap: 6px; }

.tabs a {
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 99px;
  background: var(--card);
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.tabs a:hover { border-color: var(--accent); text-decoration: none; }
.tabs a[aria-current] { border-color: var(--accent); background: var(--accent); color: var(--on-accent); }
