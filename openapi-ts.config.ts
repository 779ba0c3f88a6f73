import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api/generated',
  // The generated HTTP client needs DOM types, so only types and validators are generated.
  plugins: ['@hey-api/typescript', { name: 'zod', requests: false }],
});
