import type { LocationPermissionStatus, PermissionGate, PermissionStatus } from '@/services';

export class FakePermissionGate<
  Status extends LocationPermissionStatus = PermissionStatus,
> implements PermissionGate<Status | 'granted'> {
  permission: Status | 'granted' = 'granted';
  permissionRequestCount = 0;
  private promptResult: Status | 'granted' = 'granted';

  /** Sets the current status, and the status that the next request results in. */
  setPermission(status: Status, promptResult: Status = status): void {
    this.permission = status;
    this.promptResult = promptResult;
  }

  getPermission = async (): Promise<Status | 'granted'> => this.permission;

  requestPermission = async (): Promise<Status | 'granted'> => {
    this.permissionRequestCount += 1;
    this.permission = this.promptResult;
    return this.permission;
  };
}
