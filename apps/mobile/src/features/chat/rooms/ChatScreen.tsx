import { router } from 'expo-router';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { IconButton } from '../../../components/ui/IconButton';
import { List } from '../../../components/ui/List';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { ConnectionBanner } from '../ConnectionBanner';
import { selectDirectRooms, selectTeamRooms } from '../selectors';
import { selectRooms } from '../state/rooms-slice';
import { RoomRow } from './RoomRow';
import { RoomsLoadingState } from './RoomsLoadingState';
import { TeamsSection } from './TeamsSection';

const ROOMS_PER_SCREEN = 7;

function openNewMessage() {
  router.push('/chat/new');
}

function RoomList() {
  const teams = useAppSelector(selectTeamRooms);
  const directRooms = useAppSelector(selectDirectRooms);
  const hasDirectSection = teams.length > 0 || directRooms.length > 0;

  return (
    <List
      data={directRooms}
      renderItem={({ item }) => <RoomRow room={item} />}
      initialNumToRender={Math.max(1, ROOMS_PER_SCREEN - teams.length)}
      ListHeaderComponent={
        <Column gap="xl">
          <TeamsSection teams={teams} />
          {hasDirectSection ? (
            <Text role="heading" variant="label" color="muted">
              Direct messages
            </Text>
          ) : null}
        </Column>
      }
      ListEmptyComponent={
        hasDirectSection ? (
          <Card>
            <Text color="muted">Talk in private with anyone on your teams.</Text>
            <Button label="Write a message" icon="create-outline" onPress={openNewMessage} />
          </Card>
        ) : null
      }
    />
  );
}

export function ChatScreen() {
  const roomCount = useAppSelector((state) => selectRooms(state)?.length);
  const header = { eyebrow: 'Coaches and teammates', title: 'Chat' };

  if (roomCount === undefined) {
    return (
      <Screen {...header}>
        <RoomsLoadingState />
      </Screen>
    );
  }

  const actions = (
    <Row>
      <IconButton
        isRaised
        icon="search"
        label="Search messages"
        size={20}
        onPress={() => router.push('/chat/search')}
      />
      <IconButton
        isRaised
        icon="create-outline"
        label="New message"
        size={20}
        onPress={openNewMessage}
      />
    </Row>
  );
  return (
    <Screen {...header} isScrollable={false} action={roomCount > 0 ? actions : null}>
      <ConnectionBanner />
      <RoomList />
    </Screen>
  );
}
