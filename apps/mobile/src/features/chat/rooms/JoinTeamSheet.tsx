import { zodResolver } from '@hookform/resolvers/zod';
import { joinRequestSchema } from '@muster/core/chat/room';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Sheet } from '../../../components/ui/Sheet';
import { TextField } from '../../../components/ui/TextField';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useField } from '../../../hooks/use-field';
import { useAppDispatch } from '../../../store/hooks';
import { joinTeam } from '../actions/room-actions';

interface JoinTeamSheetProps {
  onJoin: (roomId: string) => void;
  onClose: () => void;
}

export function JoinTeamSheet({ onJoin, onClose }: JoinTeamSheetProps) {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(joinRequestSchema),
    defaultValues: { joinCode: '' },
  });
  const field = useField(form.control, 'joinCode');
  const submit = useAsyncAction(
    form.handleSubmit(async ({ joinCode }) => onJoin((await dispatch(joinTeam(joinCode))).id)),
  );

  return (
    <Sheet title="Join a team" isDirty={field.value !== ''} onClose={onClose}>
      <TextField
        {...field}
        label="Join code"
        hint="Your coach has it. The team will see your name and your messages."
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton variant="primary" label="Join" action={submit} />
    </Sheet>
  );
}
