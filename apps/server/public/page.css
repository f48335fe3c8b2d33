:root {
  color-scheme: light dark;
  --background: #f8f5f0;
  --surface: #ffffff;
  --text: #1e2422;
  --text-muted: #5c6561;
  --border: #e6e1d8;
  --primary: #0f6b5c;
  --on-primary: #ffffff;
  --primary-container: #dff0eb;
  --error: #b3261e;
  --warning: #7f5200;
  --warning-container: #fdf0d5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121615;
    --surface: #1d2321;
    --text: #ecf0ee;
    --text-muted: #a2ada8;
    --border: #2f3835;
    --primary: #63d3bb;
    --on-primary: #06251f;
    --primary-container: #173a33;
    --error: #ffb4ab;
    --warning: #f2c46b;
    --warning-container: #3b2f12;
  }
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 32px;
  font-weight: 600;
}

main,
form {
  display: grid;
  gap: 16px;
}

form {
  gap: 12px;
  margin-top: 8px;
}

h1,
p,
dl,
dd {
  margin: 0;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}

p,
dt {
  color: var(--text-muted);
}

dl {
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

dl > div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  padding: 16px 0;
}

dl > div + div {
  border-top: 1px solid var(--border);
}

dd {
  font-weight: 600;
}

.notice {
  padding: 16px;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 600;
}

.notice.warning {
  background: var(--warning-container);
  color: var(--warning);
}

button {
  min-height: 48px;
  padding: 12px 16px;
  border: 0;
  border-radius: 24px;
  background: var(--primary-container);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

button.destructive {
  background: none;
  color: var(--error);
}

button:active {
  opacity: 0.7;
}

button:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
