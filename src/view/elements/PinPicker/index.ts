export { PinPicker } from './PinPicker';
export { useDevicePin } from './useDevicePin';
export { validatePin } from './validatePin';
