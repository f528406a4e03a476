import { defineConfig } from '@hey-api/openapi-ts'

const input = './apps/server/openapi.json'

export default defineConfig([
  {
    input,
    output: 'apps/mobile/src/api/generated',
    plugins: [
      { name: '@hey-api/client-ofetch', throwOnError: true },
      '@hey-api/typescript',
      '@hey-api/sdk',
      '@tanstack/react-query',
    ],
  },
  {
    input,
    output: 'apps/widget/src/api/generated',
    parser: { filters: { tags: { include: ['widget'] }, orphans: true } },
    plugins: ['@hey-api/typescript'],
  },
])
