import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  LocationError,
  useDeviceServices,
  type Coordinates,
  type LocationErrorCode,
} from '@/services';

import { isInZambia } from './validatePin';

const MAX_ACCURATE_FIX_METERS = 150;

export type PinProblem = LocationErrorCode | 'approximate' | 'outside_zambia';

interface DevicePin {
  /** Requests the permission if needed, and moves the pin to the device's position. */
  locateDevice: () => Promise<void>;
  /** Moves the pin, and discards any position that is still being read. */
  movePin: (pin: Coordinates) => void;
  clearProblem: () => void;
  isLocating: boolean;
  problem: PinProblem | null;
}

interface DevicePinOptions {
  /** Reads the position on mount, if that needs no permission prompt. */
  shouldLocateOnMount: boolean;
  onChange: (pin: Coordinates) => void;
}

export function useDevicePin({ shouldLocateOnMount, onChange }: DevicePinOptions): DevicePin {
  const { location } = useDeviceServices();
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState<PinProblem | null>(null);
  const isPinMoved = useRef(false);

  async function readPosition(): Promise<void> {
    setIsLocating(true);
    try {
      const { lat, lng, accuracyMeters } = await location.getCurrentPosition();
      if (!isInZambia({ lat, lng })) {
        setProblem('outside_zambia');
      } else if (!isPinMoved.current) {
        setProblem(accuracyMeters > MAX_ACCURATE_FIX_METERS ? 'approximate' : null);
        onChange({ lat, lng });
      }
    } catch (error) {
      if (!(error instanceof LocationError)) {
        throw error;
      }
      setProblem(error.code);
    } finally {
      setIsLocating(false);
    }
  }

  const initializePin = useEffectEvent(async () => {
    if (shouldLocateOnMount && (await location.getPermission()) !== 'denied') {
      await readPosition();
    }
  });
  useEffect(() => {
    initializePin();
  }, []);

  return {
    locateDevice: async () => {
      isPinMoved.current = false;
      await location.requestPermission();
      await readPosition();
    },
    movePin: movedPin => {
      isPinMoved.current = true;
      onChange(movedPin);
    },
    clearProblem: () => setProblem(null),
    isLocating,
    problem,
  };
}
