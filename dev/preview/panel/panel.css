:root {
  color-scheme: light dark;
  --page: light-dark(#e2e8f0, #020617);
  --surface: light-dark(#fff, #0f172a);
  --raised: light-dark(#f1f5f9, #1e293b);
  --border: light-dark(#cbd5e1, #334155);
  --text: light-dark(#111827, #f8fafc);
  --secondary: light-dark(#4b5563, #a3b1c6);
  --accent: light-dark(#047857, #10b981);
  --on-accent: light-dark(#fff, #0f172a);
  --danger: light-dark(#b91c1c, #f87171);
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    14px/1.35 'Barlow-Medium',
    sans-serif;
}
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:disabled {
  cursor: default;
  opacity: 0.55;
}
button:enabled:active,
.button:active {
  filter: brightness(0.9);
}
:focus-visible,
label.button:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
main {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}
.phone {
  position: sticky;
  top: 20px;
  flex: none;
  padding: 10px;
}
/* The bezel covers the corners, because clipping a frame with blended content leaves artefacts. */
.phone::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 11px solid #1e293b;
  border-radius: 48px;
  box-shadow: 0 0 0 8px var(--page);
  pointer-events: none;
}
.phone iframe {
  display: block;
  max-height: calc(100vh - 60px);
  border: 0;
}
.panel {
  flex: 0 1 660px;
  min-width: 290px;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 14px;
}
header img {
  width: 42px;
  border-radius: 10px;
}
header .button {
  margin-left: auto;
  background: var(--surface);
}
h1 {
  font: 20px/1.2 'Barlow-ExtraBold';
}
h2 {
  color: var(--secondary);
  font: 11px 'Barlow-Bold';
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(290px, 1fr));
  gap: 12px;
}
.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px 16px;
  border-radius: 16px;
  background: var(--surface);
}
ul {
  display: grid;
  grid-auto-rows: max-content;
  gap: 6px;
  list-style: none;
  max-height: 130px;
  overflow-y: auto;
}
code {
  color: var(--accent);
  font: 22px/1 'BarlowCondensed-Bold';
  letter-spacing: 0.1em;
  user-select: all;
}
.glyph {
  font: 1.15em/1 'MaterialDesignIcons';
  vertical-align: -0.1em;
}
.hint {
  color: var(--secondary);
  font-size: 13px;
}
.error {
  color: var(--danger);
  overflow-wrap: anywhere;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}
label.row {
  cursor: pointer;
}
.item {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--raised);
  text-align: left;
  overflow-wrap: anywhere;
}
.item .hint {
  display: block;
}
.item code {
  flex: none;
}
.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.button {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 38px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  color: inherit;
  font-family: 'Barlow-SemiBold';
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button.primary {
  height: 44px;
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
  font: 16px 'Barlow-Bold';
}
.button input {
  position: absolute;
  width: 1px;
  opacity: 0;
}
.choice {
  display: flex;
  width: 190px;
  padding: 2px;
  border-radius: 10px;
  background: var(--raised);
}
.choice button {
  flex: 1;
  height: 28px;
  border-radius: 8px;
  font: 13px 'Barlow-SemiBold';
}
.choice [aria-pressed='true'] {
  background: var(--text);
  color: var(--surface);
}
[role='switch'] {
  flex: none;
  width: 36px;
  height: 22px;
  padding: 3px;
  border-radius: 11px;
  background: #8a93a1;
  appearance: none;
  cursor: inherit;
}
[role='switch']::before {
  content: '';
  display: block;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: #fff;
  transition: translate 0.12s;
}
[role='switch']:checked {
  background: var(--accent);
}
[role='switch']:checked::before {
  translate: 14px;
}
@media (max-width: 780px) {
  main {
    flex-wrap: wrap;
  }
  .phone {
    position: relative;
    top: 0;
  }
}
