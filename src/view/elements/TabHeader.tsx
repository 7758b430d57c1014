import { createContext, useContext, type ComponentType, type ReactNode } from 'react';

import {
  Header,
  IconTile,
  useIsCompactLayout,
  type HeaderProps,
  type IconComponent,
} from '@/design-system';

/** The buttons that features register as `tabHeaderActions`, such as the notification bell. */
export const TabHeaderActionsContext = createContext<ComponentType[]>([]);

interface TabHeaderProps extends Omit<HeaderProps, 'onBack'> {
  /** Shown on a tile, except in a compact layout. Use `leading` for anything else. */
  icon?: IconComponent;
}

/** The header of a tab screen. */
export function TabHeader({ icon, leading, trailing, ...headerProps }: TabHeaderProps): ReactNode {
  const actions = useContext(TabHeaderActionsContext);
  const isCompact = useIsCompactLayout();

  return (
    <Header
      {...headerProps}
      leading={icon && !isCompact ? <IconTile icon={icon} size={44} /> : leading}
      trailing={
        <>
          {trailing}
          {actions.map((Action, index) => (
            <Action key={index} />
          ))}
        </>
      }
    />
  );
}
