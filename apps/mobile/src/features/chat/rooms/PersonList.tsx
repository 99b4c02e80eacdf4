import type { Person } from '@muster/core/chat/room';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { List } from '../../../components/ui/List';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { screenContentStyle } from '../../../components/ui/Screen';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useServices } from '../../../session/context';
import { useAppDispatch } from '../../../store/hooks';
import { openDirectRoom } from '../actions/room-actions';
import { Avatar } from '../Avatar';
import { CoachBadge } from '../CoachBadge';

const PEOPLE_PER_SCREEN = 14;

interface PersonListProps {
  people: readonly Person[] | undefined;
  header?: ReactElement;
  /** Shown while `people` is undefined or empty. */
  placeholder: ReactElement;
  /** Called with the direct room of the person who was pressed. */
  onOpenRoom: (roomId: string) => void;
}

export function PersonList({ people, header, placeholder, onOpenRoom }: PersonListProps) {
  const dispatch = useAppDispatch();
  const { userId } = useServices();
  const openRoom = useAsyncAction(async (peerId: string) => {
    onOpenRoom((await dispatch(openDirectRoom(peerId))).id);
  });

  return (
    <>
      {openRoom.errorMessage ? (
        <View style={screenContentStyle}>
          <Notice tone="red" message={openRoom.errorMessage} />
        </View>
      ) : null}
      <List
        data={people}
        initialNumToRender={PEOPLE_PER_SCREEN}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholder}
        renderItem={({ item: { id, displayName, role } }) => (
          <ListRow
            title={id === userId ? `${displayName} (you)` : displayName}
            leading={<Avatar name={displayName} isCoach={role === 'coach'} />}
            badge={<CoachBadge userRole={role} />}
            onPress={id === userId ? undefined : () => openRoom.run(id)}
          />
        )}
      />
    </>
  );
}
