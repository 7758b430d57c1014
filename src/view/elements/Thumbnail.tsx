import type { ReactNode } from 'react';

import { IconTile, useTheme } from '@/design-system';

import type { Artwork } from './artwork';
import { RemoteImage } from './RemoteImage';

const PRODUCT_ARTWORK: Artwork = { illustration: 'parcel', tone: 'neutral' };

interface ThumbnailProps {
  /** A public media path, or the URI of a photo on this device. */
  url: string | null | undefined;
  size: number;
  /** Shown if `url` is missing or fails to load. */
  artwork?: Artwork;
}

/** A decorative product photo or logo in the shape of an `IconTile`. */
export function Thumbnail({ url, size, artwork = PRODUCT_ARTWORK }: ThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const borderRadius = Math.round(size * 0.3);

  return (
    <RemoteImage
      url={url}
      access="public"
      contentFit="cover"
      fallback={<IconTile {...artwork} size={size} />}
      style={{ width: size, height: size, borderRadius, backgroundColor: colors.inset }}
    />
  );
}
