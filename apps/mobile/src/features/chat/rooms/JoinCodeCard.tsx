import { formatJoinCode, type Room } from '@muster/core/chat/room';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Card } from '../../../components/ui/Card';
import { ConfirmedButton } from '../../../components/ui/ConfirmedButton';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/ToastHost';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { usePorts } from '../../../session/context';
import { useAppDispatch } from '../../../store/hooks';
import { createJoinCode, revokeJoinCode } from '../actions/room-actions';

function ActiveCode({ team, code }: { team: Room; code: string }) {
  const dispatch = useAppDispatch();
  const { shareText } = usePorts();
  const shareCode = useAsyncAction(async () => {
    const invitation = `Join ${team.name} on Muster: open Chat, choose Join a team and enter ${code}.`;
    if ((await shareText(invitation)) === 'copied') showToast('Invitation copied');
  });

  return (
    <>
      <Text selectable variant="title" testID="join-code">
        {code}
      </Text>
      <Text color="muted">
        Anyone with this code can join and read the team’s earlier messages.
      </Text>
      <ActionButton variant="primary" icon="share-outline" label="Share code" action={shareCode} />
      <ConfirmedButton
        label="Revoke code"
        icon="close-circle-outline"
        title="Revoke this code?"
        message="Nobody else can join with it. Current members stay, and you can make a new code."
        confirmLabel="Revoke"
        action={() => dispatch(revokeJoinCode(team.id))}
      />
    </>
  );
}

function RevokedCode({ team }: { team: Room }) {
  const dispatch = useAppDispatch();
  const createCode = useAsyncAction(() => dispatch(createJoinCode(team.id)));
  return (
    <>
      <Text color="muted">This team has no code, so nobody can join it from the app.</Text>
      <ActionButton variant="primary" label="Make a new code" action={createCode} />
    </>
  );
}

export function JoinCodeCard({ team }: { team: Room }) {
  return (
    <Card label="Join code">
      {team.joinCode ? (
        <ActiveCode team={team} code={formatJoinCode(team.joinCode)} />
      ) : (
        <RevokedCode team={team} />
      )}
    </Card>
  );
}
