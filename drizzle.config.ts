import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './features/core/db/schema.ts',
  out: './features/core/db/migrations',
  casing: 'snake_case',
});
