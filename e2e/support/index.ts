export { expect } from '@playwright/test';

export { API_URL } from './environment';
export * from './fixtures';
export * from './owner';
export * from './phone';
export * from './sampleData';
export * from './screenshots';
export * from './setup';
export * from './signIn';
