import { canModerate } from '@muster/core/chat/permissions';
import type { Room } from '@muster/core/chat/room';
import { router, useLocalSearchParams } from 'expo-router';
import { goBack } from '../../../components/navigation';
import { Column } from '../../../components/ui/Column';
import { ConfirmedButton } from '../../../components/ui/ConfirmedButton';
import { LoadingState } from '../../../components/ui/LoadingState';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../sync/selectors';
import { leaveTeam } from '../actions/room-actions';
import { getThreadHref } from '../links';
import { useListMembersQuery } from '../queries';
import { selectRoom } from '../state/rooms-slice';
import { JoinCodeCard } from './JoinCodeCard';
import { MissingRoomScreen } from './MissingRoomScreen';
import { PersonList } from './PersonList';

function TeamOverview({ team }: { team: Room }) {
  const dispatch = useAppDispatch();
  const isCoach = canModerate(useAppSelector(selectUser));

  async function leaveAndClose() {
    await dispatch(leaveTeam(team.id));
    router.dismissTo('/chat');
  }

  return (
    <Column gap="md">
      <Text variant="heading">{team.name}</Text>
      {isCoach ? <JoinCodeCard team={team} /> : null}
      <ConfirmedButton
        label="Leave team"
        icon="exit-outline"
        title="Leave this team?"
        message="You will no longer see its messages, and yours will stay. You need a join code to come back."
        confirmLabel="Leave"
        action={leaveAndClose}
      />
    </Column>
  );
}

export function TeamDetailsScreen() {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const team = useAppSelector((state) => selectRoom(state, roomId));
  const { data, error, refetch } = useListMembersQuery({ id: roomId, memberIds: team?.memberIds });
  if (team?.kind !== 'team') return <MissingRoomScreen />;

  return (
    <Screen eyebrow="Chat" title="Team details" onBack={goBack} isScrollable={false}>
      <PersonList
        people={data?.items}
        header={
          <Column gap="xl">
            <TeamOverview team={team} />
            <Text role="heading" variant="label" color="muted">
              Members · tap one to message
            </Text>
          </Column>
        }
        placeholder={<LoadingState errorMessage={error?.message} onRetry={() => void refetch()} />}
        onOpenRoom={(directRoomId) => router.push(getThreadHref(directRoomId))}
      />
    </Screen>
  );
}
