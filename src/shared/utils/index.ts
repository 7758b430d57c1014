export * from './dates';
export * from './distance';
export * from './itemList';
export * from './money';
export * from './nrc';
export * from './parseResult';
export * from './phone';
