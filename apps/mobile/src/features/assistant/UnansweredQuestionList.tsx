import { useQuery } from '@tanstack/react-query'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useState } from 'react'

import { listUnansweredQuestionsOptions } from '@/api/generated/@tanstack/react-query.gen'
import { QueryFallback } from '@/components/common/QueryFallback'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { SkeletonRows } from '@/components/ui/Skeleton'
import { useRealtimeEvents } from '@/lib/realtime/events'

import { UnansweredQuestionRow } from './UnansweredQuestionRow'

const TITLE = 'Questions it couldn’t answer'
const COLLAPSED_ROW_COUNT = 4

interface UnansweredQuestionListProps {
  onAddAnswer: (questionId: string) => void
}

export function UnansweredQuestionList({ onAddAnswer }: UnansweredQuestionListProps) {
  const query = useQuery(listUnansweredQuestionsOptions())
  const [isExpanded, setIsExpanded] = useState(false)
  useRealtimeEvents((event) => {
    if (event.type === 'message.new' && event.message.event_kind === 'handoff') void query.refetch()
  })

  if (!query.data) {
    return (
      <ListGroup title={TITLE}>
        <QueryFallback query={query} skeleton={<SkeletonRows rowCount={2} hasAvatar={false} />} />
      </ListGroup>
    )
  }
  const questions = query.data.items
  const visibleQuestions = isExpanded ? questions : questions.slice(0, COLLAPSED_ROW_COUNT)
  return (
    <ListGroup title={TITLE}>
      {questions.length === 0 && (
        <ListRow
          icon={CircleCheck}
          title="Nothing to answer"
          subtitle="Questions that the assistant passes to your team will appear here."
        />
      )}
      {visibleQuestions.map((question) => (
        <UnansweredQuestionRow
          key={question.id}
          question={question}
          onAddAnswer={() => onAddAnswer(question.id)}
        />
      ))}
      {visibleQuestions.length < questions.length && (
        <ListRow
          title={`Show all ${questions.length}`}
          color="unread"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  )
}
