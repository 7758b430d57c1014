import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';
import { usePendingAction } from './usePendingAction';

/** Returns a pull-to-refresh control that spins until the promise from `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
  progressViewOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [startRefresh, isRefreshing] = usePendingAction(onRefresh);

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        colors={[colors.accent]}
        tintColor={colors.accent}
        progressBackgroundColor={colors.card}
        progressViewOffset={progressViewOffset}
      />
    )
  );
}
