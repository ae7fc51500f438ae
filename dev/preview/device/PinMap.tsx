import { useState, type ReactNode } from 'react';

import type { PinMapProps } from '@shared/device/location';
import { colors } from '@shared/theme/tokens';

const LINE = `${colors.highest} 1px, transparent 1px`;

/** A grid to drag. The preview has no map tiles. */
export function PinMap({ start, span, onMove }: PinMapProps): ReactNode {
  const [{ x, y }, setOffset] = useState({ x: 0, y: 0 });
  const degreesPerPixel = span / window.innerWidth;

  return (
    <div
      role="application"
      aria-label="Map"
      onPointerDown={event => event.currentTarget.setPointerCapture(event.pointerId)}
      onPointerMove={({ buttons, movementX, movementY }) => {
        if (buttons) setOffset(offset => ({ x: offset.x + movementX, y: offset.y + movementY }));
      }}
      onPointerUp={() =>
        onMove({ lat: start.lat + y * degreesPerPixel, lng: start.lng - x * degreesPerPixel })
      }
      style={{
        position: 'absolute',
        inset: 0,
        cursor: 'grab',
        touchAction: 'none',
        backgroundImage: `linear-gradient(${LINE}), linear-gradient(90deg, ${LINE})`,
        backgroundSize: '48px 48px',
        backgroundPosition: `${x}px ${y}px`,
      }}
    />
  );
}
