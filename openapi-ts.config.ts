import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // Every call names its client, because each user has their own.
    { name: '@hey-api/sdk', client: false },
    { name: 'zod', requests: false, responses: false },
  ],
});
