export { OverlayHost, OverlayProvider } from './OverlayProvider';
export { hideToast, requestConfirmation, showToast } from './overlayStore';
export * from './Sheet';
