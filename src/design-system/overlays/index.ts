export { OverlayHost, OverlayProvider } from './OverlayProvider';
export { requestConfirmation, showToast } from './overlayStore';
export * from './Sheet';
