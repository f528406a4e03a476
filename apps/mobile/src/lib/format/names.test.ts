import { formatContactName } from './names'

it.each([
  ['+447700900148', '+44 7700 900148'],
  ['Studio 54', 'Studio 54'],
])('shows the contact name %s as %s', (name, expectedText) => {
  expect(formatContactName(name)).toBe(expectedText)
})
