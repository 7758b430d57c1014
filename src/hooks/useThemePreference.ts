import { useCallback } from 'react';

import type { ThemePreference } from '@/design-system';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { themeSelected } from '@/shared/redux/preferencesSlice';

export function useThemePreference(): [ThemePreference, (preference: ThemePreference) => void] {
  const dispatch = useAppDispatch();
  const preference = useAppSelector(state => state.preferences.theme);
  const setPreference = useCallback(
    (nextPreference: ThemePreference) => dispatch(themeSelected(nextPreference)),
    [dispatch],
  );
  return [preference, setPreference];
}
