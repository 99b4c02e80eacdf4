import type { FlatListProps } from 'react-native';
import { List } from '../ui/List';

const FIRST_SCREEN_CARD_COUNT = 2;

/** A list of cards that each hold a chart. */
export function ChartList<Item>(props: FlatListProps<Item>) {
  return <List initialNumToRender={FIRST_SCREEN_CARD_COUNT} {...props} />;
}
