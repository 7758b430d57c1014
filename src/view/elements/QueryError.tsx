import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorState } from '@/design-system';
import { NETWORK_ERROR_CODE, toApiError } from '@/shared/api';
import { translateError } from '@/shared/i18n';

interface QueryErrorProps {
  error: unknown;
  onRetry: () => unknown;
}

function isNetworkError(error: unknown): boolean {
  return toApiError(error).code === NETWORK_ERROR_CODE;
}

/** Returns true if `error` means that the user may no longer see the cached content. */
export function isAccessError(error: unknown): boolean {
  const { status } = toApiError(error);
  return status === 403 || status === 404;
}

/** Returns true if a refresh failed for a reason that the "No connection" banner does not show. */
export function isRefreshError(error: unknown): boolean {
  return error !== undefined && !isNetworkError(error);
}

/** A failed query that has no content to show. */
export function QueryError({ error, onRetry }: QueryErrorProps): ReactNode {
  const { t } = useTranslation();

  return isNetworkError(error) ? (
    <ErrorState illustration="antenna" message={t('errorState.offline')} onRetry={onRetry} />
  ) : (
    <ErrorState message={translateError(error)} onRetry={onRetry} />
  );
}

/** Accompanies cached content whose refresh or next page failed. */
export function StaleContentBanner({ onRetry }: Pick<QueryErrorProps, 'onRetry'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Banner
      tone="warning"
      message={t('errorState.staleContent')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
