import { FlatList, type FlatListProps } from 'react-native';
import { screenContentStyle } from '../ui/Screen';

const FIRST_SCREEN_CARD_COUNT = 2;
/** In viewport heights. */
const WINDOW_SIZE = 2;

/** A list of cards that each hold a chart. It mounts a card only as it nears the viewport. */
export function ChartList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      initialNumToRender={FIRST_SCREEN_CARD_COUNT}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContentStyle}
      {...props}
    />
  );
}
