import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Header, type HeaderProps } from '@/design-system';

/** The header of a stack screen. Its back button goes back unless `onBack` is given. */
export function StackHeader({ onBack, ...headerProps }: HeaderProps): ReactNode {
  const navigation = useNavigation();

  return <Header {...headerProps} onBack={onBack ?? navigation.goBack} />;
}
