@font-face {
  font-family: Geist;
  font-weight: 100 900;
  font-display: swap;
  src: url('geist.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #f5f5f5;
  --surface: #ffffff;
  --surface-fill: #f0f0f0;
  --separator: rgb(0 0 0 / 7%);
  --border: rgb(0 0 0 / 14%);
  --text: #262626;
  --text-secondary: #666666;
  --error: #c81e1e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c0c0c;
    --surface: #171717;
    --surface-fill: #242424;
    --separator: rgb(255 255 255 / 7%);
    --border: rgb(255 255 255 / 14%);
    --text: #f5f5f5;
    --text-secondary: #a3a3a3;
    --error: #f87171;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 12px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 Geist,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
form {
  display: grid;
  gap: 16px;
}

main {
  width: min(100%, 420px);
  padding: 24px;
  border: 1px solid var(--separator);
  border-radius: 20px;
  background: var(--surface);
}

h1 {
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

p {
  color: var(--text-secondary);
}

h1 + p {
  margin-block: -8px 4px;
}

strong,
label {
  color: var(--text);
  font-weight: 500;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
}

input,
.button {
  width: 100%;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* iOS zooms in on a focused input with a smaller font. */
  font-size: 1rem;
}

input[readonly] {
  border-color: transparent;
  background: var(--surface-fill);
  color: var(--text-secondary);
  text-overflow: ellipsis;
}

input[aria-invalid] {
  border-color: var(--error);
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 1px;
}

[role='alert'] {
  color: var(--error);
}

.button {
  margin-top: 4px;
  background: var(--text);
  color: var(--surface);
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}
