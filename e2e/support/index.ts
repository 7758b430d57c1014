export { expect } from '@playwright/test';

export * from './accounts';
export * from './catalogue';
export * from './catalogueOrders';
export { openConsoleSection } from './console';
export * from './device';
export { test } from './fixtures';
export { captureListStates } from './listStates';
export * from './orders';
export * from './pageSteps';
export { captureScreen } from './screenshots';
export type { TestServer } from './TestServer';
