:root {
  color-scheme: dark;
  --background: #1a1a1a;
  --surface: #2a2a2a;
  --surface-raised: #333333;
  --border: #444444;
  --text: #ffffff;
  --text-secondary: #aaaaaa;
  --text-on-accent: #111111;
  --primary: #4caf50;
  --success: #6fd173;
  --warning: #ffb366;
  --danger: #ff8585;
  --link: #81b0ff;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 440px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 12px 20px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.5 system-ui,
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
main {
  flex: 1;
}
header,
footer {
  display: flex;
  align-items: center;
  gap: 8px;
}
header strong {
  flex: 1;
  font-size: 18px;
  line-height: 44px;
}
header a,
footer a {
  padding: 10px 0 10px 12px;
  font-weight: 600;
  text-decoration: none;
}
footer {
  justify-content: center;
  font-size: 14px;
}
footer a {
  padding: 12px;
}
a {
  color: var(--link);
}
h1 {
  font-size: 24px;
  line-height: 1.3;
}
h2 {
  margin-bottom: 8px;
  font-size: 18px;
}
ul {
  padding-left: 20px;
  color: var(--text-secondary);
}
li + li {
  margin-top: 8px;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
.secondary {
  color: var(--text-secondary);
}
.small {
  font-size: 14px;
}
.centered {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  text-align: center;
}
.result {
  margin: auto 0;
  padding-bottom: 64px;
}
.amount {
  font-size: clamp(28px, 10vw, 44px);
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
}
.card {
  padding: 16px;
  border-radius: 12px;
  background: var(--surface);
}
.card.centered {
  padding: 24px 16px;
  border-radius: 20px;
}
.success {
  color: var(--success);
}
.warning {
  color: var(--warning);
}
.danger {
  color: var(--danger);
}
.icon,
.badge,
.notice {
  background: color-mix(in srgb, currentcolor 15%, var(--background));
}
.icon {
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  padding: 20px;
  border-radius: 50%;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}
.badge {
  padding: 2px 12px;
  border-radius: 8px;
  font-size: 14px;
  font-weight: 600;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  font-size: 14px;
}
.details div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 8px 0;
}
.details dt {
  flex-shrink: 0;
  color: var(--text-secondary);
}
.details dd {
  font-weight: 600;
  text-align: right;
}
.qr {
  width: 100%;
  max-width: 320px;
  margin: 0 auto;
  padding: 8px 8px 16px;
  border-radius: 20px;
  background: white;
  color: var(--text-on-accent);
  font-size: 14px;
  text-align: center;
}
.qr img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
}
.status {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  font-weight: 600;
}
.status::before {
  content: '';
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--warning);
}
.status span {
  margin-left: auto;
  font-weight: 400;
}
.apps {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 56px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--text-on-accent);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
.button.neutral {
  background: var(--surface-raised);
  color: var(--text);
}
.button.destructive {
  background: var(--danger);
}
.button.link {
  min-height: 44px;
  background: none;
  color: var(--link);
}
label {
  color: var(--text-secondary);
  font-size: 14px;
}
input {
  width: 100%;
  min-height: 52px;
  margin-top: 4px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: none;
  color: var(--text);
  font: inherit;
  font-size: 16px;
}
