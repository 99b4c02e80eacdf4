import { useState, type Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '../theme';
import { screenContentStyle } from './Screen';

/** In viewport heights. Three on each side keep a fast scroll from reaching unmounted rows. */
const SCROLLED_WINDOW_SIZE = 7;

interface ListProps<Item> extends Omit<FlatListProps<Item>, 'windowSize' | 'onScroll'> {
  /** The number of rows that fill a phone's screen. */
  initialNumToRender: number;
  ref?: Ref<FlatList<Item>>;
}

function Separator() {
  return <View style={styles.separator} />;
}

/** A screen's scrolling list. While it is at its top, it mounts only the visible rows. */
export function List<Item>(props: ListProps<Item>) {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenContentStyle, styles.content]}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      onEndReachedThreshold={1}
      {...props}
      windowSize={isScrolled ? SCROLLED_WINDOW_SIZE : 1}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
    />
  );
}

const styles = StyleSheet.create({
  // FlatList does not count a `gap` in its offsets, so a long list would drift and go blank.
  content: { gap: 0 },
  separator: { height: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
