import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { RootStackParamList } from './types';

export type AppNavigation = StackNavigationProp<RootStackParamList>;

/** `useNavigation`, typed with the root stack's routes and its `push`, `replace` and `popTo`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
