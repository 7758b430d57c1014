export * from './socketEvents';
