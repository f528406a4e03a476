import { fireEvent, render, screen } from '@testing-library/react-native'

import type { ReportSummary } from '@/api/generated'

import { ReportsView } from './ReportsView'

const summary: ReportSummary = {
  conversation_count: 1412,
  assistant_share: 0.614,
  median_first_reply_seconds: 185,
  median_time_to_close_seconds: 5400,
  days: [
    { date: '2027-01-08', assistant_count: 30, team_count: 12 },
    { date: '2027-01-09', assistant_count: 8, team_count: 3 },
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
    render(<ReportsView summary={summary} />)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  },
)

it('shows the counts of a pressed day', () => {
  render(<ReportsView summary={summary} />)

  fireEvent.press(screen.getByRole('button', { name: /Fri 8 Jan/ }))

  expect(screen.getByText('Fri 8 Jan: 30 by the assistant, 12 by the team')).toBeOnTheScreen()
})

it('shows the empty state without activity', () => {
  const figures = {
    assistant_share: null,
    median_first_reply_seconds: null,
    median_time_to_close_seconds: null,
  }

  render(<ReportsView summary={{ ...summary, ...figures }} />)

  expect(screen.getByText(/No conversations in this period/)).toBeOnTheScreen()
})
