import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Platform } from 'react-native';
import { recycledListProps } from '@/shared/platform/control-props';

// A screenful in one pass. The default of two rows at a time lays the screen out again for each.
const FIRST_DRAW = { initialDrawBatchSize: 10 };

/** A virtualised list. Its rows are recycled, so they must keep no state of their own. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      // In a browser any scroll counts as a drag, also one that the app makes while typing.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      // The phones' default. The browser's is twice that, and every filter would redraw it all.
      drawDistance={250}
      overrideProps={FIRST_DRAW}
      {...recycledListProps}
      {...props}
    />
  );
}
