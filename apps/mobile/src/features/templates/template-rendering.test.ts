import type { TemplateSection } from '@/api/generated'

import { renderSectionSpans } from './template-rendering'

function buildBody(text: string): TemplateSection {
  return {
    kind: 'body',
    text,
    variables: [{ key: 'body.1', name: '1', example: null }],
    max_length: 1024,
    button_label: null,
    button_index: null,
  }
}

it.each([
  ['Omar', 'Omar'],
  ['', '{{1}}'],
])('shows the variable value "%s" in bold as "%s"', (value, expectedText) => {
  expect(renderSectionSpans(buildBody('Hi {{1}}, hello'), { 'body.1': value })).toEqual([
    { text: 'Hi ', formats: [] },
    { text: expectedText, formats: ['bold'] },
    { text: ', hello', formats: [] },
  ])
})

it('keeps formatting that surrounds a variable', () => {
  expect(renderSectionSpans(buildBody('_Order {{1}}_'), { 'body.1': '4821' })).toEqual([
    { text: 'Order ', formats: ['italic'] },
    { text: '4821', formats: ['italic', 'bold'] },
  ])
})
