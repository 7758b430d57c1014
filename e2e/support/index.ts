export { expect } from '@playwright/test';

export * from './accounts';
export { ApiCallError, type ApiClient } from './ApiClient';
export * from './catalogue';
export * from './catalogueOrders';
export { openConsoleSection } from './console';
export * from './device';
export { test, type OpenApp } from './fixtures';
export { captureListStates } from './listStates';
export * from './orders';
export { captureScreen } from './screenshots';
export type { TestServer } from './TestServer';
