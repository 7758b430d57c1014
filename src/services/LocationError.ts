export type LocationErrorCode = 'permission_denied' | 'gps_off' | 'timeout';

export class LocationError extends Error {
  readonly code: LocationErrorCode;

  constructor(code: LocationErrorCode, message = `Position is unavailable: code=${code}`) {
    super(message);
    this.name = 'LocationError';
    this.code = code;
  }
}
