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
ol:empty {
  color: var(--text-secondary);
}
main {
  margin-top: 24px;
  columns: 2 340px;
}
section {
  display: grid;
  gap: 12px;
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  break-inside: avoid;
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
  font-size: 13px;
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
  content: 'Nothing yet.';
}
li {
  padding: 8px 12px;
  border-radius: 16px;
  background: var(--fill);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.transcript {
  height: 380px;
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
form + label {
  margin-top: 12px;
}
[role='alert'] {
  color: light-dark(#c81e1e, #f87171);
}
input[type='file'] {
  padding-top: 10px;
}
