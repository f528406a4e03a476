.launcher {
  position: fixed;
  z-index: 2147483000;
  right: max(20px, env(safe-area-inset-right));
  bottom: max(20px, env(safe-area-inset-bottom));
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--text);
  color: var(--text-inverse);
  /* The ring separates the launcher from a page of its own color. */
  box-shadow:
    0 0 0 1px rgb(128 128 128 / 40%),
    0 4px 16px rgb(0 0 0 / 20%);
}
.badge {
  position: absolute;
  top: -4px;
  right: -4px;
  min-width: 22px;
  padding: 0 6px;
  border-radius: 11px;
  background: var(--unread);
  font-size: 12px;
  font-weight: 600;
  line-height: 22px;
  font-variant-numeric: tabular-nums;
}

dialog {
  position: fixed;
  flex-direction: column;
  max-width: none;
  max-height: none;
  padding: 0;
  border: 0;
  overflow: hidden;
  overscroll-behavior: contain;
}
dialog[open] {
  display: flex;
  outline: 0;
}
.panel {
  z-index: 2147483000;
  inset: auto 20px 88px auto;
  width: 390px;
  height: min(660px, 100vh - 108px);
  border-radius: 24px;
  background: var(--background);
  color: var(--text);
  box-shadow:
    0 0 0 1px var(--border),
    0 16px 48px rgb(0 0 0 / 18%);
  animation: enter var(--spring);
}
.panel.full-screen {
  inset: 0;
  width: 100%;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
    env(safe-area-inset-left);
  border-radius: 0;
  box-shadow: none;
}
@keyframes enter {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}

.header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 8px 10px 16px;
}
h2 {
  font-size: 16px;
  font-weight: 600;
  line-height: 22px;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--background-fill);
  font-weight: 600;
  text-transform: uppercase;
}

.surface {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  margin: 0 4px 4px;
  border: 1px solid var(--separator);
  border-radius: 20px;
  background: var(--surface);
  overflow: hidden;
}
.banner {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 16px;
  background: color-mix(in srgb, var(--warning) var(--tint), transparent);
  color: var(--warning);
  font-size: 13px;
  font-weight: 500;
  line-height: 18px;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 330px;
  margin: auto;
  padding: 24px;
  overflow-y: auto;
  text-align: center;
  text-wrap: balance;
}
.empty-state h3 {
  font-size: 20px;
  font-weight: 600;
  line-height: 26px;
  letter-spacing: -0.3px;
}
.empty-state p {
  color: var(--text-secondary);
}
.empty-state .button {
  min-width: 104px;
  margin-top: 8px;
}
.empty-icon {
  display: grid;
  margin-bottom: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface-fill);
}

.skeleton {
  display: grid;
  gap: 8px;
  margin-top: auto;
  padding: 12px;
  animation: pulse 1.4s infinite;
}
.skeleton span {
  width: 68%;
  height: 64px;
  border-radius: 16px;
  background: var(--border);
}
.skeleton span:nth-child(2) {
  justify-self: end;
  width: 52%;
  height: 48px;
}

/* The viewer is dark in both themes. */
.viewer {
  --text-secondary: #a3a3a3;

  inset: 0;
  width: 100%;
  height: 100%;
  background: #0c0c0c;
  color: #f5f5f5;
}
.viewer > img,
.viewer > video {
  flex: 1;
  width: 100%;
  min-height: 0;
  object-fit: scale-down;
}
.viewer > .spinner {
  margin: auto;
}
