import { existsSync } from 'node:fs'

if (!existsSync(new URL('../apps/server/.venv/bin/baton', import.meta.url))) {
  console.error('The server packages are missing. Run: poetry -C apps/server install')
  process.exit(1)
}
