import { fillSavedReply, searchSavedReplies } from './saved-reply-text'

it.each([
  ['Hi {name}, welcome', 'Priya Nair', 'Hi Priya, welcome'],
  ['Hi {{Name}}', 'Priya Nair', 'Hi Priya'],
  ['Hi {name}', 'A$&P', 'Hi A$&P'],
  ['Hi {name}, welcome', '+44 7700 900123', 'Hi, welcome'],
  ['Thanks, {name}!', 'Visitor 3F2A', 'Thanks!'],
])('fills %j for %j', (body, contactName, expectedText) => {
  expect(fillSavedReply(body, contactName)).toBe(expectedText)
})

it('lists shortcut matches before text matches', () => {
  const savedReplies = [
    { id: '1', shortcut: 'cost', body: 'El envío es gratis' },
    { id: '2', shortcut: 'envío', body: 'Tres días' },
    { id: '3', shortcut: 'hours', body: 'Until six' },
  ]

  expect(searchSavedReplies(savedReplies, 'Envio').map(({ id }) => id)).toEqual(['2', '1'])
})
