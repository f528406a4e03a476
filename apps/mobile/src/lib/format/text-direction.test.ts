import { isolateDirection } from './text-direction'

it('wraps right-to-left text in isolate marks', () => {
  expect(isolateDirection('شكرا!')).toBe('\u2067شكرا!\u2069')
})

it('leaves left-to-right text unchanged', () => {
  expect(isolateDirection('Thanks!')).toBe('Thanks!')
})
