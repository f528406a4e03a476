import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { gzipSync } from 'node:zlib'

import { defineConfig, type Plugin } from 'vite'

const MAX_GZIP_SIZE_BYTES = 30_000

const require = createRequire(import.meta.url)

const fontPlugin: Plugin = {
  name: 'copy-font',
  generateBundle() {
    const pathsByFileName = {
      'geist.woff2':
        require.resolve('@fontsource-variable/geist/files/geist-latin-wght-normal.woff2'),
      'geist-license.txt': require.resolve('@fontsource-variable/geist/LICENSE'),
    }
    for (const [fileName, path] of Object.entries(pathsByFileName)) {
      this.emitFile({ type: 'asset', fileName, source: readFileSync(path) })
    }
  },
}

const sizeLimitPlugin: Plugin = {
  name: 'enforce-size-limit',
  generateBundle(_options, bundle) {
    const chunks = Object.values(bundle).filter((output) => output.type === 'chunk')
    const sizeBytes = gzipSync(chunks.map((chunk) => chunk.code).join('')).length
    if (sizeBytes > MAX_GZIP_SIZE_BYTES) {
      this.error(`gzip_size_bytes=${sizeBytes} exceeds max_gzip_size_bytes=${MAX_GZIP_SIZE_BYTES}`)
    }
  },
}

export default defineConfig({
  plugins: [fontPlugin, sizeLimitPlugin],
  build: {
    lib: { entry: 'src/main.tsx', name: 'Baton', formats: ['iife'], fileName: () => 'widget.js' },
    outDir: '../server/src/baton/modules/widget/static',
    emptyOutDir: true,
  },
})
