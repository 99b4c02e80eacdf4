import { useState, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { screenContentStyle } from './Screen';

/** In viewport heights. Three on each side keep a fast scroll from reaching unmounted rows. */
const SCROLLED_WINDOW_SIZE = 7;

interface ListProps<Item> extends Omit<FlatListProps<Item>, 'windowSize' | 'onScroll'> {
  /** The number of rows that fill a phone's screen. */
  initialNumToRender: number;
  ref?: Ref<FlatList<Item>>;
}

/** A screen's scrolling list. While it is at its top, it mounts only the visible rows. */
export function List<Item>(props: ListProps<Item>) {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContentStyle}
      onEndReachedThreshold={1}
      {...props}
      windowSize={isScrolled ? SCROLLED_WINDOW_SIZE : 1}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
    />
  );
}
