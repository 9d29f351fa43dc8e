export * from './caches';
export * from './entities';
export * from './local';
