import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { screenContentStyle } from './Screen';

const FIRST_SCREEN_RECORD_COUNT = 5;
/** In viewport heights. */
const WINDOW_SIZE = 3;

interface RecordListProps<Item> {
  header: ReactElement;
  records: readonly Item[];
  describeRecord: (record: Item) => { title: string; subtitle: string; badge?: ReactNode };
  onEdit: (record: Item) => void;
}

/** A screen's list of records, each of which opens for editing. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>) {
  const { header, records, describeRecord, onEdit } = props;
  return (
    <FlatList
      data={records}
      initialNumToRender={FIRST_SCREEN_RECORD_COUNT}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContentStyle}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <Card onPress={() => onEdit(item)}>
          <ListRow
            {...describeRecord(item)}
            trailing={<Icon name="create-outline" color="muted" />}
          />
        </Card>
      )}
    />
  );
}
