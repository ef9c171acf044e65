import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['__tests__/**/*.test.ts'],
    globalSetup: '__tests__/support/globalSetup.ts',
    // CREATE DATABASE and DROP DATABASE wait for the disk, which is slow on a shared CI machine.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
