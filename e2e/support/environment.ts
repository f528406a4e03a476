import { existsSync } from 'node:fs'
import path from 'node:path'

const FIRST_PORT = Number(process.env.E2E_FIRST_PORT ?? 18000)

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..')
export const API_PORT = FIRST_PORT
export const SIMULATOR_PORT = FIRST_PORT + 1
export const PREVIEW_PORT = FIRST_PORT + 2
export const API_URL = `http://127.0.0.1:${API_PORT}`
export const SIMULATOR_URL = `http://127.0.0.1:${SIMULATOR_PORT}`
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`

export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter)
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  )
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate))
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return chromiumPath
}
