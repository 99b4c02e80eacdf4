import { canModerate } from '@muster/core/chat/permissions';
import type { Room } from '@muster/core/chat/room';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../sync/selectors';
import { useSyncOnFocus } from '../../sync/use-sync-on-focus';
import { getDetailsHref, getThreadHref } from '../links';
import { CreateTeamSheet } from './CreateTeamSheet';
import { JoinTeamSheet } from './JoinTeamSheet';
import { RoomRow } from './RoomRow';

const COACH_EMPTY_MESSAGE = 'Create a team, then share its join code with your athletes.';
const ATHLETE_EMPTY_MESSAGE =
  'Ask your coach for your team’s join code, then enter it here to talk with the team.';

function NoTeamState({ isCoach }: { isCoach: boolean }) {
  // A newly appointed coach comes here to create a team.
  useSyncOnFocus();
  return (
    <EmptyState
      icon="people-outline"
      title="No team yet"
      message={isCoach ? COACH_EMPTY_MESSAGE : ATHLETE_EMPTY_MESSAGE}
    />
  );
}

export function TeamsSection({ teams }: { teams: readonly Room[] }) {
  const isCoach = canModerate(useAppSelector(selectUser));
  const [openSheet, setOpenSheet] = useState<'join' | 'create' | null>(null);
  const isEmpty = teams.length === 0;
  const closeSheet = () => setOpenSheet(null);

  function navigateTo(href: string) {
    closeSheet();
    router.push(href);
  }

  return (
    <Column gap="md">
      {isEmpty ? (
        <NoTeamState isCoach={isCoach} />
      ) : (
        <Text role="heading" variant="label" color="muted">
          Teams
        </Text>
      )}
      {teams.map((team) => (
        <RoomRow key={team.id} room={team} />
      ))}
      <Row>
        {isCoach ? (
          <Button
            fill
            label="Create a team"
            variant={isEmpty ? 'primary' : 'secondary'}
            onPress={() => setOpenSheet('create')}
          />
        ) : null}
        <Button
          fill
          label="Join a team"
          variant={isEmpty && !isCoach ? 'primary' : 'secondary'}
          onPress={() => setOpenSheet('join')}
        />
      </Row>
      {openSheet === 'join' ? (
        <JoinTeamSheet onClose={closeSheet} onJoin={(id) => navigateTo(getThreadHref(id))} />
      ) : null}
      {openSheet === 'create' ? (
        <CreateTeamSheet onClose={closeSheet} onCreate={(id) => navigateTo(getDetailsHref(id))} />
      ) : null}
    </Column>
  );
}
