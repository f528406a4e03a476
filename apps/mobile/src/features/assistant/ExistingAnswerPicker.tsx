import { useQuery } from '@tanstack/react-query'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'

import { listKnowledgeAnswersOptions } from '@/api/generated/@tanstack/react-query.gen'
import { QueryFallback } from '@/components/common/QueryFallback'
import { EmptyState } from '@/components/ui/EmptyState'
import { Icon } from '@/components/ui/Icon'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { SearchField } from '@/components/ui/SearchField'
import { SkeletonRows } from '@/components/ui/Skeleton'

const MAX_ROW_COUNT = 30

interface ExistingAnswerPickerProps {
  selectedAnswer: string
  onSelect: (answer: string) => void
}

export function ExistingAnswerPicker({ selectedAnswer, onSelect }: ExistingAnswerPickerProps) {
  // A cached list could offer an answer that was since removed from the knowledge.
  const query = useQuery({ ...listKnowledgeAnswersOptions(), gcTime: 0 })
  const [searchText, setSearchText] = useState('')
  if (!query.data)
    return (
      <QueryFallback query={query} skeleton={<SkeletonRows rowCount={3} hasAvatar={false} />} />
    )

  const matches = query.data.items.filter(({ title, answer }) =>
    [title, answer].join(' ').toLowerCase().includes(searchText.trim().toLowerCase()),
  )
  const hiddenCount = matches.length - MAX_ROW_COUNT
  return (
    <>
      <SearchField value={searchText} placeholder="Search answers" onChangeText={setSearchText} />
      {matches.length === 0 ? (
        <EmptyState icon={SearchX} message="No answers found. Write a new answer instead." />
      ) : (
        <ListGroup footer={hiddenCount > 0 ? `Search to see ${hiddenCount} more.` : undefined}>
          {matches.slice(0, MAX_ROW_COUNT).map(({ title, answer }) => (
            <ListRow
              key={answer}
              role="radio"
              title={title ?? answer}
              subtitle={title ? answer : undefined}
              isChecked={answer === selectedAnswer}
              trailing={
                answer === selectedAnswer ? (
                  <Icon icon={CircleCheck} />
                ) : (
                  <Icon icon={Circle} color="textDisabled" />
                )
              }
              onPress={() => onSelect(answer)}
            />
          ))}
        </ListGroup>
      )}
    </>
  )
}
