import { useEffect, useMemo, useState } from 'react';

import { useAppConfig } from '@/config';
import { useDeviceServices, type RemoteImageSource } from '@/services';
import { useAppSelector } from '@/shared/redux';

const QUERY_BY_SIZE = { thumbnail: '?size=thumbnail', full: '' };

export type ImageSize = keyof typeof QUERY_BY_SIZE;

interface MediaSourceOptions {
  size: ImageSize;
  isPublic: boolean;
}

/**
 * Returns the image source for a media path from the API: undefined while it is being authorised,
 * and null if that failed. The session token goes only to the API; a local URI is used as it is.
 */
export function useMediaSource(
  url: string | null | undefined,
  { size, isPublic }: MediaSourceOptions,
): RemoteImageSource | null | undefined {
  const { apiUrl } = useAppConfig();
  const { imageTransport } = useDeviceServices();
  const token = useAppSelector(state => state.session.token);
  const [authorized, setAuthorized] = useState<{ uri: string; source: RemoteImageSource | null }>();

  const isApiPath = url?.startsWith('/') ?? false;
  const uri = isApiPath ? `${apiUrl}${url}${QUERY_BY_SIZE[size]}` : url;
  const needsToken = isApiPath && !isPublic;
  const plainSource = useMemo(() => (uri ? { uri } : null), [uri]);

  useEffect(() => {
    let isCurrent = true;
    if (uri && needsToken && token !== null) {
      imageTransport
        .getPrivateSource(uri, token)
        .catch(() => null)
        .then(source => isCurrent && setAuthorized({ uri, source }));
    }
    return () => {
      isCurrent = false;
    };
  }, [imageTransport, needsToken, token, uri]);

  if (!needsToken) {
    return plainSource;
  }
  return authorized?.uri === uri ? authorized?.source : undefined;
}
