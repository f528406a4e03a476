import { parseTime } from './time-input'

it.each([
  ['9', '09:00'],
  ['17', '17:00'],
  ['930', '09:30'],
  ['1730', '17:30'],
  [' 17.30 ', '17:30'],
  ['5:30 PM', '17:30'],
  ['12am', '00:00'],
  ['24:00', '00:00'],
  ['25', null],
  ['9:75', null],
  ['', null],
])('parses %j as %j', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime)
})
