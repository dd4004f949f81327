import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: ['./services/storage/schema.ts', './services/storage/*Schema.ts'],
  out: './services/storage/migrations',
});
