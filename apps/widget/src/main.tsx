import { render } from 'preact'

import { Chat } from './chat/chat'
import { Widget } from './components/Widget'
import baseStyles from './styles/base.css?inline'
import formStyles from './styles/forms.css?inline'
import messageStyles from './styles/messages.css?inline'
import panelStyles from './styles/panel.css?inline'

const HOST_TAG_NAME = 'baton-chat'

function createShadowRoot(): ShadowRoot {
  const host = document.body.appendChild(document.createElement(HOST_TAG_NAME))
  const shadowRoot = host.attachShadow({ mode: 'open' })
  // Unlike a style element, a constructed sheet needs no `style-src` rule in the page's CSP.
  const styleSheet = new CSSStyleSheet()
  styleSheet.replaceSync(baseStyles + panelStyles + messageStyles + formStyles)
  shadowRoot.adoptedStyleSheets = [styleSheet]
  // The page sees the host as the target, so its shortcuts would fire while the visitor types.
  for (const eventType of ['keydown', 'keypress', 'keyup']) {
    shadowRoot.addEventListener(eventType, (event) => event.stopPropagation())
  }
  return shadowRoot
}

function mountWidget(serverUrl: URL, workspaceId: string): void {
  // A site builder can run the script tag twice.
  if (document.querySelector(HOST_TAG_NAME)) return
  // Browsers ignore @font-face in a shadow root. The file is requested on first use.
  const fontSource = `url("${new URL('widget/geist.woff2', serverUrl)}")`
  document.fonts.add(
    new FontFace('Baton Geist', fontSource, { weight: '100 900', display: 'swap' }),
  )

  const chat = new Chat(serverUrl, workspaceId)
  chat.start()
  render(<Widget chat={chat} />, createShadowRoot())
}

const script = document.currentScript
if (!(script instanceof HTMLScriptElement) || !script.dataset.workspaceId) {
  throw new Error('Baton widget: the script tag has no data-workspace-id attribute')
}
const serverUrl = new URL('.', script.src)
const { workspaceId } = script.dataset

if (document.readyState === 'loading') {
  document.addEventListener('DOMContentLoaded', () => mountWidget(serverUrl, workspaceId))
} else {
  mountWidget(serverUrl, workspaceId)
}
