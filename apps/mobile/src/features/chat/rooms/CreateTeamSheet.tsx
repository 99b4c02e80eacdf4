import { zodResolver } from '@hookform/resolvers/zod';
import { newTeamSchema } from '@muster/core/chat/room';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Sheet } from '../../../components/ui/Sheet';
import { TextField } from '../../../components/ui/TextField';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useField } from '../../../hooks/use-field';
import { useAppDispatch } from '../../../store/hooks';
import { createTeam } from '../actions/room-actions';

interface CreateTeamSheetProps {
  onCreate: (roomId: string) => void;
  onClose: () => void;
}

export function CreateTeamSheet({ onCreate, onClose }: CreateTeamSheetProps) {
  const dispatch = useAppDispatch();
  const form = useForm({ resolver: zodResolver(newTeamSchema), defaultValues: { name: '' } });
  const field = useField(form.control, 'name');
  const submit = useAsyncAction(
    form.handleSubmit(async ({ name }) => onCreate((await dispatch(createTeam(name))).id)),
  );

  return (
    <Sheet title="Create a team" isDirty={field.value !== ''} onClose={onClose}>
      <TextField
        {...field}
        label="Team name"
        hint="You will get a join code to share with your athletes."
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton variant="primary" label="Create" action={submit} />
    </Sheet>
  );
}
