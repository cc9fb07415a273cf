export * from './enums.js';
export * from './limits.js';
export * from './locales/index.js';
export * from './normalization.js';
export * from './permissions.js';
export * from './validation.js';
