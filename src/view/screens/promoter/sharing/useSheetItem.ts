import { useCallback, useState } from 'react';

import type { SheetProps } from '@/design-system';

export type SheetVisibility = Pick<SheetProps, 'visible' | 'onClose'>;

interface SheetItem<Item> {
  /** The item last opened. It is kept, so that the sheet has content while it closes. */
  item: Item | undefined;
  openItem: (item: Item) => void;
  visibility: SheetVisibility;
}

/** The state of a sheet that shows one item of a list. */
export function useSheetItem<Item>(): SheetItem<Item> {
  const [item, setItem] = useState<Item>();
  const [visible, setVisible] = useState(false);
  const openItem = useCallback((nextItem: Item) => {
    setItem(nextItem);
    setVisible(true);
  }, []);

  return { item, openItem, visibility: { visible, onClose: () => setVisible(false) } };
}
