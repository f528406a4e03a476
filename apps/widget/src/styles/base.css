/* Important declarations of a shadow root override the page's, so nothing is inherited. */
:host {
  all: initial !important;
  display: contents !important;
}

/* Sizes are in px because the page controls rem. */
.root {
  --background: #f5f5f5;
  --surface: #ffffff;
  --surface-fill: #f0f0f0;
  --background-fill: #e6e6e6;
  --separator: rgb(0 0 0 / 7%);
  --border: rgb(0 0 0 / 14%);
  --text: #262626;
  --text-secondary: #666666;
  --text-disabled: #a3a3a3;
  --text-inverse: #ffffff;
  --text-inverse-secondary: #bdbdbd;
  --inverse-fill: #262626;
  --assistant: #6d28d9;
  --unread: #2563eb;
  --warning: #a14a07;
  --error: #c81e1e;
  --tint: 9%;
  --spring: 220ms cubic-bezier(0.2, 1.1, 0.4, 1);

  color-scheme: light dark;
  font:
    15px/21px 'Baton Geist',
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

@media (prefers-color-scheme: dark) {
  .root {
    --background: #0c0c0c;
    --surface: #171717;
    --surface-fill: #242424;
    --background-fill: #242424;
    --separator: rgb(255 255 255 / 7%);
    --border: rgb(255 255 255 / 14%);
    --text: #f5f5f5;
    --text-secondary: #a3a3a3;
    --text-disabled: #595959;
    --text-inverse: #171717;
    --text-inverse-secondary: #595959;
    --inverse-fill: #e5e5e5;
    --assistant: #b49cfb;
    --unread: #60a5fa;
    --warning: #fbbf24;
    --error: #f87171;
    --tint: 14%;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--unread);
  outline-offset: 2px;
}
svg {
  flex: none;
}
b {
  font-weight: 500;
}
strong {
  font-weight: 600;
}
a {
  color: inherit;
}
button,
input,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
  transition: scale var(--spring);
}
button:enabled:active {
  scale: 0.96;
}

.button,
.chip,
.icon-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  font-weight: 500;
  white-space: nowrap;
}
.button {
  min-height: 44px;
  padding: 0 16px;
  border-radius: 12px;
  background: var(--surface-fill);
  color: var(--text);
}
.icon-button {
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}
.primary {
  background: var(--text);
  color: var(--text-inverse);
}
.primary:disabled {
  background: var(--surface-fill);
  color: var(--text-disabled);
  cursor: default;
}
@media (hover: hover) {
  .icon-button:not(.primary):hover {
    background: rgb(128 128 128 / 16%);
  }
}
.actions {
  display: flex;
  gap: 8px;
}

.labels {
  display: grid;
  flex: 1;
  text-align: start;
}
.labels > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.caption,
.meta {
  color: var(--text-secondary);
  font-size: 12px;
  line-height: 16px;
  font-variant-numeric: tabular-nums;
}
.hint,
.error-text {
  font-size: 13px;
  line-height: 18px;
}
.hint {
  margin-top: 4px;
  color: var(--text-secondary);
}
.error-text {
  color: var(--error);
}
.visually-hidden {
  position: fixed;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.spinner {
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
@keyframes pulse {
  50% {
    opacity: 0.4;
  }
}
@media (prefers-reduced-motion) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
@media (forced-colors: active) {
  button,
  .bubble {
    border: 1px solid;
  }
}
@media print {
  .root {
    display: none;
  }
}
