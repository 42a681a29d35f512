import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './backend/openapi.json',
  output: 'src/api/generated',
  logs: { level: 'warn', file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    '@tanstack/react-query',
    // Forms validate with these schemas, so each input rule is declared once, on the server.
    { name: 'zod', requests: false, responses: false, dates: { offset: true } },
  ],
});
