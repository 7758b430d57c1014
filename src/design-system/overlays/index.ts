export { OverlayHost, OverlayProvider } from './OverlayProvider';
export { requestConfirmation, showToast, type ConfirmationOptions } from './overlayStore';
export * from './Sheet';
