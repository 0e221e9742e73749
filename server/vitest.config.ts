import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    testTimeout: 300_000,
    hookTimeout: 300_000,
    // Each worker opens up to 30 of PostgreSQL's default 100 connections.
    maxWorkers: 2,
  },
});
