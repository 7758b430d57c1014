export { PinPicker } from './PinPicker';
export { validatePin } from './validatePin';
