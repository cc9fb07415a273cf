export * from './enums.js';
export * from './limits.js';
export * from './locales/index.js';
export * from './normalization.js';
export * from './notifications.js';
export * from './permissions.js';
export * from './socket.js';
export * from './validation.js';
