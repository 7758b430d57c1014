import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraFacing, LocalImage, ViewfinderProps } from '@/services';

import type { SampleName } from '../PreviewHandle';
import { renderSample } from './samples';

const SAMPLE_PATTERNS: [RegExp, SampleName][] = [
  [/back of.*NRC|NRC.{0,3}back/i, 'nrcBack'],
  [/NRC/, 'nrcFront'],
  [/receipt/i, 'receipt'],
  [/substitute/i, 'fish'],
  [/product/i, 'tomatoes'],
  [/logo/i, 'storefront'],
];

let fixedSample: SampleName | null = null;

export function setCameraSample(name: SampleName | null): void {
  fixedSample = name;
}

function findSurroundingText(element: HTMLElement | null): string {
  return element ? element.innerText.trim() || findSurroundingText(element.parentElement) : '';
}

/** Picks what a user would point the camera at after reading `instructions`. */
function chooseSample(facing: CameraFacing, instructions: string): SampleName {
  if (facing === 'front') {
    return 'selfie';
  }
  return SAMPLE_PATTERNS.find(([pattern]) => pattern.test(instructions))?.[1] ?? 'goods';
}

export function FakeSampleViewfinder({
  ref,
  facing,
  onReady,
  style,
}: ViewfinderProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  const [sample, setSample] = useState<LocalImage>();

  useEffect(() => {
    const name = fixedSample ?? chooseSample(facing, findSurroundingText(imageRef.current));
    renderSample(name).then(setSample);
  }, [facing]);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      if (!sample) {
        throw new Error('capturePhoto was called before onReady');
      }
      return fixedSample ? renderSample(fixedSample) : sample;
    },
  }));

  return (
    <View testID={`viewfinder-${facing}`} style={style}>
      <img ref={imageRef} className="fill" alt="" src={sample?.uri} onLoad={() => onReady?.()} />
    </View>
  );
}
