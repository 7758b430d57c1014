export { i18n } from './i18n';
export { translateError } from './translateError';
