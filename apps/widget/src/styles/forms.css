.composer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 4px 8px 8px;
}
.composer > .error-text {
  padding: 0 12px;
}
.selected-file {
  display: flex;
  align-items: center;
  padding: 0 5px 0 8px;
}
.composer-field {
  display: flex;
  align-items: end;
  gap: 4px;
  padding: 4px;
  border: 1px solid var(--separator);
  border-radius: 20px;
  background: var(--surface);
}
.composer-field:has(textarea:focus) {
  border-color: var(--text-secondary);
}

/* iOS zooms the page when a field with text under 16 px gets focus. */
.growing-input,
.card input {
  font-size: 16px;
  font-weight: 400;
  line-height: 22px;
}
/* A hidden copy of the text gives the textarea its height. */
.growing-input {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
}
.growing-input::after {
  content: attr(data-text) ' ';
  overflow: hidden;
  visibility: hidden;
}
.growing-input::after,
.growing-input textarea {
  grid-area: 1 / 1;
  box-sizing: border-box;
  max-height: 132px;
  padding: 11px 0;
  outline: 0;
  resize: none;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
::placeholder {
  color: var(--text-secondary);
  opacity: 1;
}

.card,
.card form {
  display: grid;
  gap: 12px;
}
.card {
  margin-top: 4px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
.card h3 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 15px;
  font-weight: 600;
}
.card label {
  display: grid;
  gap: 6px;
  font-size: 13px;
  font-weight: 500;
  line-height: 18px;
}
.card input {
  width: 100%;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  outline-color: var(--text);
  outline-offset: -1px;
}
.card input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}
.card .button {
  flex: 1;
}
