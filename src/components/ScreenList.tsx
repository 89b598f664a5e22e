import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { spacing } from '../design/tokens';
import { useRefreshControl } from './useRefreshControl';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  bottomInset: number;
  onRefresh: () => Promise<unknown>;
}

/** By default the list scrolls along with a row that a new order moves. */
const KEEP_SCROLL_OFFSET = { disabled: true };

/** The virtualized counterpart of `ScreenScrollView`. */
export function ScreenList<Item>({ bottomInset, onRefresh, ...props }: Props<Item>) {
  return (
    <FlashList
      contentContainerStyle={{ paddingHorizontal: spacing.xl, paddingBottom: bottomInset }}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      refreshControl={useRefreshControl(onRefresh)}
      {...props}
    />
  );
}
