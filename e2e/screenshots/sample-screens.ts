/** Chats of the dev seed data. The first three have the most varied layouts. */
export const SAMPLE_CHATS = [
  { name: 'handoff', contactName: 'Priya Nair' },
  { name: 'bot-mode', contactName: 'Tomás Barros' },
  { name: 'voice-note', contactName: 'Omar Aziz' },
  { name: 'right-to-left', contactName: 'ليلى حداد' },
  { name: 'unnamed-contact', contactName: '900148' },
  { name: 'expired-window', contactName: 'Inês Carvalho' },
]
