import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Emits the event that Android sends to `BackHandler`. */
export async function pressHardwareBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
