import { useRef, useState, type PointerEvent, type ReactElement, type ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';

import type { BaseMapProps, Coordinates } from '@/services';

import { ORIGIN, projectCoordinates, unprojectPoint, type Point } from './projection';
import { StreetLayer } from './StreetLayer';

interface StreetMapProps extends Omit<BaseMapProps, 'style'> {
  center: Coordinates;
  metersPerPixel: number;
  /** The uncovered part of the map, in whose middle `center` is drawn. */
  viewport: LayoutRectangle;
  /** Makes the map draggable. */
  onDragEnd?: (center: Coordinates) => void;
  renderMarkers?: (topLeft: Point, isDragging: boolean) => ReactNode;
}

export function StreetMap({
  center,
  metersPerPixel,
  viewport,
  colorScheme,
  accessibilityLabel,
  onDragEnd,
  renderMarkers,
}: StreetMapProps): ReactElement {
  const dragStart = useRef<Point | null>(null);
  const [dragOffset, setDragOffset] = useState(ORIGIN);
  const isDragging = dragOffset !== ORIGIN;
  const projectedCenter = projectCoordinates(center, metersPerPixel);
  const draggedCenter = {
    x: projectedCenter.x - dragOffset.x,
    y: projectedCenter.y - dragOffset.y,
  };
  const topLeft = {
    x: draggedCenter.x - viewport.x - viewport.width / 2,
    y: draggedCenter.y - viewport.y - viewport.height / 2,
  };

  const dragHandlers = onDragEnd && {
    onPointerDown: (event: PointerEvent): void => {
      event.currentTarget.setPointerCapture(event.pointerId);
      dragStart.current = { x: event.clientX, y: event.clientY };
    },
    onPointerMove: ({ clientX, clientY }: PointerEvent): void => {
      if (dragStart.current) {
        setDragOffset({ x: clientX - dragStart.current.x, y: clientY - dragStart.current.y });
      }
    },
    onLostPointerCapture: (): void => {
      dragStart.current = null;
      setDragOffset(ORIGIN);
      if (isDragging) {
        onDragEnd(unprojectPoint(draggedCenter, metersPerPixel));
      }
    },
  };

  return (
    <div
      role="group"
      aria-label={accessibilityLabel}
      className={onDragEnd ? 'fill draggable' : 'fill'}
      {...dragHandlers}
    >
      <StreetLayer colorScheme={colorScheme} topLeft={topLeft} metersPerPixel={metersPerPixel} />
      {renderMarkers?.(topLeft, isDragging)}
    </div>
  );
}
