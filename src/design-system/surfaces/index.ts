export * from './Card';
export * from './GradientFill';
export * from './Header';
export * from './Hero';
export * from './Screen';
export * from './ScreenFooter';
export * from './SelectableCard';
