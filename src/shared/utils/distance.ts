import type { Coordinates } from '@/services';

const EARTH_RADIUS_METERS = 6_371_000;
const MIN_DISPLAYED_METERS = 100;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance between `origin` and `destination`. */
export function getDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Formats `distanceMeters` as "0.6 km" or "12 km", with a lower bound of "0.1 km". */
export function formatDistance(distanceMeters: number): string {
  const kilometers = Math.max(distanceMeters, MIN_DISPLAYED_METERS) / 1000;
  return `${kilometers.toFixed(kilometers < 9.95 ? 1 : 0)} km`;
}
