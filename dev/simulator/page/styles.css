:root {
  color-scheme: light dark;
  --background: light-dark(#f5f5f5, #0c0c0c);
  --surface: light-dark(#ffffff, #171717);
  --fill: light-dark(#f0f0f0, #242424);
  --text: light-dark(#262626, #f5f5f5);
  --text-secondary: light-dark(#666666, #a3a3a3);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1000px;
  margin: auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    15px/21px system-ui,
    sans-serif;
}
h1 {
  font-size: 28px;
  line-height: 34px;
}
h2 {
  font-size: 16px;
}
header p,
label,
small,
ol:empty {
  color: var(--text-secondary);
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  column-gap: 16px;
  margin-top: 24px;
}
section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}
form,
.row {
  display: flex;
  align-items: end;
  gap: 8px;
}
label {
  display: grid;
  flex: 1;
  gap: 4px;
  min-width: 0;
  font-size: 13px;
}
label.narrow {
  flex: 0 0 120px;
}
input,
select,
button {
  min-width: 0;
  height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: var(--fill);
  color: var(--text);
  font:
    15px system-ui,
    sans-serif;
}
select {
  /* Padding does not move the arrow. */
  border-right: 12px solid transparent;
}
button {
  background: var(--text);
  color: var(--surface);
  cursor: pointer;
}
ol {
  display: flex;
  flex-direction: column;
  gap: 8px;
  max-height: 380px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
ol:empty::before {
  content: attr(data-empty-text);
}
li {
  padding: 8px 12px;
  border-radius: 16px;
  background: var(--fill);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
li strong,
li small {
  display: block;
}
.transcript {
  height: 320px;
  padding: 8px;
  border: 1px solid var(--fill);
  border-radius: 16px;
}
.transcript:empty::before {
  max-width: 260px;
  margin: auto;
  text-align: center;
}
.transcript li {
  align-self: start;
  max-width: 80%;
}
.transcript li.inbound {
  align-self: end;
  background: var(--text);
  color: var(--surface);
}
.transcript .media {
  display: block;
  max-width: 100%;
  max-height: 200px;
  border-radius: 8px;
  color: inherit;
}
[role='alert'] {
  color: light-dark(#c81e1e, #f87171);
}
[role='alert']:empty {
  display: none;
}
input[type='file'] {
  padding: 6px;
  color: var(--text-secondary);
}
::file-selector-button {
  height: 32px;
  margin-right: 12px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  cursor: pointer;
}
