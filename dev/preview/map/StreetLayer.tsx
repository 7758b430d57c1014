import { useId, type ReactElement } from 'react';

import type { BaseMapProps } from '@/services';
import { MAP_COLORS } from '@/services/device/map/mapColors';

import { NEIGHBOURHOODS } from '../neighbourhoods';
import { projectCoordinates, type Point } from './projection';

// One tile of invented streets. Each path leaves the tile where it enters on the opposite edge.
const TILE_SIZE = 600;
const MAIN_ROADS =
  'M-10 301L0 300C150 286 230 262 330 274S500 310 600 300l10-1M209-10L210 0C220 110 246 190 238 300S200 500 210 600l1 10';
const SIDE_ROADS = [
  'M0 60L216 44 420 72 600 60M0 178L231 156 430 170 600 178',
  'M0 420L227 396 440 410 600 420M0 530L209 516 410 540 600 530',
  'M84 0L94 168 104 288 96 520 84 600M350 0L342 164 356 278 350 404',
  'M470 0L462 170 478 300 482 412 470 600M560 62L566 302M350 534V600',
  'M24 298L30 416M290 400L298 526M548 416L554 532M94 112L224 100M346 220L468 232M234 338L352 344',
].join('');
const STREAM = 'M0 476C80 452 130 486 210 462S330 476 400 490 520 500 600 476';
const PARKS = [
  [112, 184, 104, 70],
  [368, 316, 94, 76],
  [484, 84, 62, 74],
  [108, 538, 82, 54],
];
const BUILDINGS = [
  [14, 76, 58, 34],
  [18, 120, 40, 38],
  [108, 66, 42, 30],
  [160, 62, 44, 28],
  [112, 122, 62, 28],
  [244, 68, 38, 74],
  [292, 74, 38, 32],
  [292, 116, 36, 32],
  [362, 84, 84, 30],
  [360, 124, 44, 30],
  [256, 176, 70, 32],
  [258, 218, 40, 34],
  [362, 182, 46, 28],
  [416, 184, 36, 30],
  [376, 238, 66, 30],
  [486, 190, 60, 40],
  [494, 242, 40, 42],
  [16, 194, 62, 36],
  [30, 240, 50, 36],
  [44, 312, 44, 48],
  [120, 304, 46, 38],
  [176, 296, 42, 84],
  [118, 352, 46, 38],
  [256, 292, 80, 34],
  [250, 354, 44, 32],
  [498, 324, 78, 34],
  [500, 368, 44, 32],
  [312, 418, 64, 36],
  [390, 424, 72, 42],
  [228, 542, 60, 44],
  [368, 8, 84, 42],
  [494, 548, 70, 40],
  [12, 6, 56, 38],
  [236, 4, 92, 30],
  [114, 422, 84, 28],
];

interface StreetLayerProps extends Pick<BaseMapProps, 'colorScheme'> {
  /** Projected point at the layer's top left corner. */
  topLeft: Point;
  metersPerPixel: number;
}

function renderBlocks(blocks: number[][], fill: string, radius: number): ReactElement[] {
  return blocks.map(([x, y, width, height]) => (
    <rect key={`${x},${y}`} x={x} y={y} width={width} height={height} rx={radius} fill={fill} />
  ));
}

export function StreetLayer({
  colorScheme,
  topLeft,
  metersPerPixel,
}: StreetLayerProps): ReactElement {
  const patternId = useId();
  const colors = MAP_COLORS[colorScheme];
  return (
    <svg className="fill" aria-hidden>
      <pattern
        id={patternId}
        patternUnits="userSpaceOnUse"
        x={Math.round(-topLeft.x % TILE_SIZE)}
        y={Math.round(-topLeft.y % TILE_SIZE)}
        width={TILE_SIZE}
        height={TILE_SIZE}
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={colors.land} />
        {renderBlocks(BUILDINGS, colors.building, 4)}
        {renderBlocks(PARKS, colors.park, 10)}
        <path d={STREAM} fill="none" stroke={colors.water} strokeWidth={8} />
        <path d={SIDE_ROADS} fill="none" stroke={colors.road} strokeWidth={6} />
        <path d={MAIN_ROADS} fill="none" stroke={colors.road} strokeWidth={14} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      <foreignObject width="100%" height="100%" color={colors.label}>
        {Object.entries(NEIGHBOURHOODS).map(([name, coordinates]) => {
          const { x, y } = projectCoordinates(coordinates, metersPerPixel);
          return (
            <div
              key={name}
              className="map-label"
              data-name={name}
              style={{ left: x - topLeft.x, top: y - topLeft.y }}
            />
          );
        })}
      </foreignObject>
    </svg>
  );
}
