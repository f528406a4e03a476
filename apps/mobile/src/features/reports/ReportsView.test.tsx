import { fireEvent, render, screen } from '@testing-library/react-native'

import type { ReportSummary } from '@/api/generated'

import { ReportsView } from './ReportsView'

const summary: ReportSummary = {
  conversation_count: 1412,
  assistant_share: 0.614,
  median_first_reply_seconds: 185,
  median_time_to_close_seconds: 5400,
  intervals: [
    { starts_at: '2027-01-08T00:00', assistant_count: 30, team_count: 12 },
    { starts_at: '2027-01-09T00:00', assistant_count: 8, team_count: 3 },
  ],
  members: [
    {
      member_id: 'member-sofia',
      display_name: 'Sofia Rossi',
      closed_count: 71,
      median_first_reply_seconds: 42,
    },
  ],
}

it.each(['1,412', '61%', '3 min', '1.5 h', '71 closed · 42 s'])(
  'shows the figure "%s"',
  (expectedText) => {
    render(<ReportsView summary={summary} intervalUnit="day" />)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  },
)

it('shows the counts of a pressed day', () => {
  render(<ReportsView summary={summary} intervalUnit="day" />)

  fireEvent.press(screen.getByRole('button', { name: /Fri 8 Jan/ }))

  expect(screen.getByText('Fri 8 Jan: 30 by the assistant, 12 by the team')).toBeOnTheScreen()
})

it('names the busiest hour of today', () => {
  const intervals = [
    { starts_at: '2027-01-09T08:00', assistant_count: 1, team_count: 0 },
    { starts_at: '2027-01-09T09:00', assistant_count: 4, team_count: 2 },
    { starts_at: '2027-01-09T10:00', assistant_count: 5, team_count: 0 },
  ]

  render(<ReportsView summary={{ ...summary, intervals }} intervalUnit="hour" />)

  expect(screen.getByText('Busiest: 9:00 to 10:00, with 6 conversations')).toBeOnTheScreen()
})

it('shows the empty state without activity', () => {
  const figures = {
    assistant_share: null,
    median_first_reply_seconds: null,
    median_time_to_close_seconds: null,
  }

  render(<ReportsView summary={{ ...summary, ...figures }} intervalUnit="day" />)

  expect(screen.getByText(/No conversations in this period/)).toBeOnTheScreen()
})
