import type { ComponentChild } from 'preact'

import { parseRichText, type TextNode } from '../lib/rich-text'

function renderNode(node: TextNode, index: number): ComponentChild {
  if (typeof node === 'string') return node
  if ('tag' in node) return <node.tag key={index}>{node.children.map(renderNode)}</node.tag>
  return (
    <a key={index} href={node.href} target="_blank" rel="noopener noreferrer">
      {node.text}
    </a>
  )
}

export function MessageText({ text }: { text: string }) {
  if (text === '') return null
  return (
    <p className="message-text" dir="auto">
      {parseRichText(text).map(renderNode)}
    </p>
  )
}
