.scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 12px;
  border-radius: 19px;
  outline-offset: -2px;
  overflow-y: auto;
  overscroll-behavior: contain;
  scrollbar-width: thin;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.day {
  padding: 4px;
  text-align: center;
}
.earlier-messages {
  display: grid;
  justify-items: center;
  gap: 4px;
  font-size: 13px;
}
.new-messages {
  position: absolute;
  bottom: 12px;
  align-self: center;
  border-radius: 22px;
  box-shadow: 0 0 0 2px var(--surface);
  font-size: 13px;
}

.bubble {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-self: start;
  gap: 2px;
  max-width: 84%;
  padding: 8px 12px;
  border-radius: 16px 16px 16px 6px;
  background: var(--surface-fill);
}
.bubble.customer {
  --text-secondary: var(--text-inverse-secondary);

  align-self: end;
  border-radius: 16px 16px 6px;
  background: var(--inverse-fill);
  color: var(--text-inverse);
}
.bubble.bot,
.answering {
  background: color-mix(in srgb, var(--assistant) var(--tint), transparent);
}
.bubble.visual {
  width: 240px;
}
.sender,
.meta {
  display: flex;
  align-items: center;
  gap: 4px;
}
.sender {
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 500;
  line-height: 16px;
  overflow-wrap: anywhere;
}
.bot .sender {
  color: var(--assistant);
}
.meta {
  justify-content: end;
}
.message-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
blockquote {
  margin: 2px 0;
  padding: 6px 10px;
  border-radius: 10px;
  background: var(--surface);
  font-size: 13px;
  line-height: 18px;
  overflow-wrap: anywhere;
}
blockquote span {
  display: -webkit-box;
  overflow: hidden;
  color: var(--text-secondary);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.answering {
  display: flex;
  align-items: center;
  align-self: start;
  gap: 6px;
  padding: 8px 12px;
  border-radius: 16px 16px 16px 6px;
  color: var(--assistant);
  font-size: 13px;
}
/* A live region must exist before its text appears. */
.answering:empty {
  position: absolute;
  padding: 0;
}
.answering svg {
  animation: pulse 1.2s infinite;
}

.send-failure {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 8px;
  text-align: end;
}
.chip {
  position: relative;
  height: 28px;
  padding: 0 8px;
  border-radius: 6px;
  background: var(--surface-fill);
  font-size: 13px;
}
/* Extends the touch target to 44 px. */
.chip::after {
  content: '';
  position: absolute;
  inset: -8px 0;
}
.chip.retry {
  background: color-mix(in srgb, var(--error) var(--tint), transparent);
  color: var(--error);
}

.thumbnail,
.file-icon {
  position: relative;
  display: grid;
  place-items: center;
  border-radius: 12px;
  background: rgb(128 128 128 / 20%);
  overflow: hidden;
}
.thumbnail img,
.file-icon img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.thumbnail {
  width: calc(100% + 16px);
  min-height: 88px;
  max-height: 280px;
  margin: 4px -8px;
}
.customer .thumbnail {
  margin-top: -4px;
}
.play-icon {
  position: absolute;
  display: grid;
  padding: 14px;
  border-radius: 50%;
  background: #262626;
  color: #ffffff;
}
.document,
.file-summary {
  display: flex;
  align-items: center;
  gap: 12px;
}
.file-summary {
  flex: 1;
  padding: 4px 0;
}
.file-icon {
  flex: none;
  width: 44px;
  height: 44px;
}
