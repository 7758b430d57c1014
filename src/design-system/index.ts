export * from './components';
export * from './hooks';
export * from './icons';
export * from './logo';
export * from './overlays';
export * from './surfaces';
export * from './theme';
export * from './tokens';
