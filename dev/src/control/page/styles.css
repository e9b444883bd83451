:root {
  color-scheme: light dark;
  --page: light-dark(#fafaf8, #0b0b0c);
  --card: light-dark(#ffffff, #131315);
  --inset: light-dark(#f2f2f0, #1c1c1f);
  --text: light-dark(#0e0e0e, #fafafa);
  --secondary: light-dark(#66666e, #a1a1aa);
  --outline: light-dark(#e4e4e7, #27272a);
  --accent: light-dark(#e8590c, #ff8a4c);
  --online: light-dark(#15803d, #4ade80);
  --stale: light-dark(#854d0e, #facc15);
  --danger: light-dark(#be123c, #fb7185);
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  max-width: 1480px;
  margin: 0 auto;
  padding: 28px 20px 80px;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  gap: 28px 20px;
  margin-top: 20px;
  align-items: start;
}
@media (min-width: 900px) {
  main {
    grid-template-columns: 1fr 340px;
  }
}

h1 {
  font-size: 28px;
  font-weight: 800;
  letter-spacing: -1px;
}
h2 {
  margin-bottom: 10px;
  color: var(--secondary);
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}
h3 {
  font-size: 18px;
}

button {
  min-height: 44px;
  padding: 0 8px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: transparent;
  color: var(--text);
  font:
    600 13px system-ui,
    sans-serif;
  cursor: pointer;
}
button:hover {
  background: var(--inset);
}
button:active {
  opacity: 0.7;
}
button.emergency {
  border-color: var(--danger);
  background: var(--danger);
  color: var(--card);
}
button.wide {
  grid-column: 1 / -1;
}

.secondary {
  color: var(--secondary);
  font-size: 13px;
}
.online {
  color: var(--online);
}
.stale {
  color: var(--stale);
}
.danger {
  color: var(--danger);
}

.card {
  display: grid;
  gap: 14px;
  align-content: space-between;
  padding: 18px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--card);
}
.card header {
  display: flex;
  gap: 8px;
  align-items: start;
  justify-content: space-between;
}
.badge {
  flex: none;
  padding: 3px 10px;
  border-radius: 999px;
  background: color-mix(in srgb, currentColor 7%, transparent);
  font-size: 12px;
  font-weight: 700;
}

.clock {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  gap: 18px;
  align-items: center;
  justify-content: space-between;
  padding: 24px;
  border: 1px solid var(--outline);
  border-radius: 28px;
  background: light-dark(#111113, #17171a);
}
.clock > * {
  color-scheme: dark;
}
.clock time {
  color: var(--accent);
  font-size: 40px;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  letter-spacing: -1px;
  line-height: 1.1;
}
.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.steps button {
  padding: 0 16px;
}

.trackers {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(320px, 100%), 1fr));
  gap: 14px;
}
dl {
  display: grid;
  grid-template-columns: 100px 1fr;
  gap: 4px 8px;
  font-size: 13px;
}
dt {
  color: var(--secondary);
}
.battery {
  display: grid;
  grid-template-columns: 100px 1fr 48px;
  gap: 8px;
  align-items: center;
}
.battery input {
  height: 28px;
  accent-color: var(--accent);
}
.battery strong {
  text-align: right;
  white-space: nowrap;
}
.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.messages {
  display: grid;
  gap: 28px;
}
.messages ul {
  max-height: 460px;
  overflow-y: auto;
  list-style: none;
}
.messages li + li {
  padding-top: 14px;
  border-top: 1px solid var(--outline);
}
.message {
  white-space: pre-wrap;
}

.notice {
  position: fixed;
  inset: auto 20px 20px;
  width: fit-content;
  margin: auto;
  padding: 12px 20px;
  border-radius: 16px;
  background: var(--text);
  color: var(--page);
  font-weight: 600;
}
