export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  socketTransports: ('polling' | 'websocket')[];
}

/** Reaches the development server through `adb reverse tcp:8000 tcp:8000`. */
const DEBUG_API_URL = 'http://localhost:8000';

/** Returns the phone's settings. Babel inlines `EXPO_PUBLIC_API_URL` when the bundle is built. */
export function getBuildConfig(): AppConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || (__DEV__ ? DEBUG_API_URL : undefined);
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this release bundle was built');
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), socketTransports: ['websocket'] };
}
