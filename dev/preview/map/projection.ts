import type { Coordinates } from '@/services';

const METERS_PER_DEGREE_LAT = 111_195;
/** At Lusaka's latitude. */
const METERS_PER_DEGREE_LNG = 107_200;

export const STREET_METERS_PER_PIXEL = 3;

export interface Point {
  x: number;
  y: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

/** Equirectangular projection onto a plane of pixels whose y axis points south. */
export function projectCoordinates({ lat, lng }: Coordinates, metersPerPixel: number): Point {
  return {
    x: (lng * METERS_PER_DEGREE_LNG) / metersPerPixel,
    y: (-lat * METERS_PER_DEGREE_LAT) / metersPerPixel,
  };
}

export function unprojectPoint({ x, y }: Point, metersPerPixel: number): Coordinates {
  return {
    lat: (-y * metersPerPixel) / METERS_PER_DEGREE_LAT,
    lng: (x * metersPerPixel) / METERS_PER_DEGREE_LNG,
  };
}

/** Returns the centre and scale at which every location fits into `width` by `height` pixels. */
export function fitCamera(
  locations: Coordinates[],
  width: number,
  height: number,
): { center: Coordinates; metersPerPixel: number } {
  const points = locations.map(location => projectCoordinates(location, 1));
  const left = Math.min(...points.map(({ x }) => x));
  const right = Math.max(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  const bottom = Math.max(...points.map(({ y }) => y));
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, 1),
    metersPerPixel: Math.max(
      STREET_METERS_PER_PIXEL,
      (right - left) / Math.max(width, 1),
      (bottom - top) / Math.max(height, 1),
    ),
  };
}
