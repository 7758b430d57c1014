export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface PermissionGate<Status = PermissionStatus> {
  /**
   * Reads the status without prompting. Android reports `blocked` only in the result of a
   * request, so a blocked permission reads as `denied` until it is requested in this process.
   */
  getPermission(): Promise<Status>;
  /** Shows the system prompt unless the permission is already granted or blocked. */
  requestPermission(): Promise<Status>;
}
