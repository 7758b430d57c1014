export type { ColorName, GradientName, Tone } from './colors';
export * from './dimensions';
export * from './motion';
export * from './themes';
export * from './typography';
