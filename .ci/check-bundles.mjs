// Fails if a phone bundle contains dev or test code, or exceeds the size limit.
import { readdirSync, readFileSync, statSync } from 'node:fs'

const MAX_BUNDLE_SIZE_BYTES = 6_000_000
const DEV_SOURCE_PATTERN = /(^|\/)(dev|testing)\//

for (const platform of ['ios', 'android']) {
  const directory = `apps/mobile/dist/_expo/static/js/${platform}`
  const bundlePath = `${directory}/${readdirSync(directory).find((name) => name.endsWith('.hbc'))}`
  const sizeBytes = statSync(bundlePath).size
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  const devSources = sources.filter(
    (source) => !source.includes('node_modules/') && DEV_SOURCE_PATTERN.test(source),
  )

  console.log(
    `${platform}: size_bytes=${sizeBytes} source_count=${sources.length} dev_sources=[${devSources}]`,
  )
  if (devSources.length > 0 || sizeBytes >= MAX_BUNDLE_SIZE_BYTES) {
    console.error(`expected no dev_sources and size_bytes below ${MAX_BUNDLE_SIZE_BYTES}`)
    process.exitCode = 1
  }
}
