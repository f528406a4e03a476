import { listSnoozePresets } from './snooze-times'

it.each([
  ['Saturday', '2027-01-09T15:00', '2027-01-11T09:00'],
  ['Sunday', '2027-01-10T15:00', '2027-01-18T09:00'],
  ['Monday', '2027-01-11T15:00', '2027-01-18T09:00'],
])('ends "Next week" on the first Monday after tomorrow on a %s', (_, now, expectedEnd) => {
  const preset = listSnoozePresets(new Date(now)).find(({ label }) => label === 'Next week')

  expect(preset?.until).toEqual(new Date(expectedEnd))
})
