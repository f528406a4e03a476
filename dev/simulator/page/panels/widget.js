import { addPanel } from '../panel.js'

const form = addPanel(`
  <h2>Website chat</h2>
  <form action="/shop" target="_blank">
    <label>Workspace id (optional)
      <input name="workspace_id" placeholder="Fernhill Coffee" title="The id in the widget’s script tag"
        pattern="[0-9a-f\\-]{36}" />
    </label>
    <button>Open the shop</button>
  </form>
`).querySelector('form')

form.addEventListener('formdata', ({ formData }) => {
  if (formData.get('workspace_id') === '') formData.delete('workspace_id')
})
