import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useMediaSource, type ImageSize } from '@/hooks/useMediaSource';

interface RemoteImageProps extends Pick<
  ImageProps,
  'accessibilityLabel' | 'contentFit' | 'onLoad' | 'style' | 'testID'
> {
  /** A media path from the API, or the URI of a photo on this device. */
  url: string | null | undefined;
  size?: ImageSize;
  /** `private` sends the session token. `sensitive` also keeps the image out of every cache. */
  access?: 'public' | 'private' | 'sensitive';
  /** Shown instead of the image if `url` is missing or fails to load. */
  fallback?: ReactNode;
}

export function RemoteImage({
  url,
  size = 'thumbnail',
  access = 'private',
  accessibilityLabel = '',
  fallback,
  ...imageProps
}: RemoteImageProps): ReactNode {
  const source = useMediaSource(url, { size, isPublic: access === 'public' });
  // A failed image is loaded again when its URL or the connection changes.
  const attemptKey = `${useIsOnline()}:${url}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  if (failedAttemptKey !== null && failedAttemptKey !== attemptKey) {
    setFailedAttemptKey(null);
  }
  const hasFailed = source === null || failedAttemptKey === attemptKey;

  if (hasFailed && fallback !== undefined) {
    return fallback;
  }
  return (
    <Image
      {...imageProps}
      accessibilityLabel={accessibilityLabel}
      accessible={accessibilityLabel !== ''}
      cachePolicy={access === 'sensitive' ? 'none' : 'memory-disk'}
      onError={() => setFailedAttemptKey(attemptKey)}
      recyclingKey={url}
      source={hasFailed ? null : source}
    />
  );
}
