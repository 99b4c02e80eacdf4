import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { List } from './List';
import { ListRow } from './ListRow';

const FIRST_SCREEN_RECORD_COUNT = 5;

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
    <List
      data={records}
      initialNumToRender={FIRST_SCREEN_RECORD_COUNT}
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
