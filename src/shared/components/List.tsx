import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { useBottomSpace } from '../navigation/useBottomSpace';

/** A screen's main list. Its end clears the tab bar, and a new first row shows at the top. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  const paddingBottom = useBottomSpace();

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
}
