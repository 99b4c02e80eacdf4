import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordEndpoint } from '@muster/core/accounts/endpoints';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/ToastHost';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useField } from '../../../hooks/use-field';
import { useServices } from '../../../session/context';
import { hasErrorCode } from '../../../sync/request-error';
import { PasswordField } from '../CredentialFields';
import type { ClosableProps } from '../SheetRow';

export function ChangePasswordSheet({ onClose }: ClosableProps) {
  const { api } = useServices();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(changePasswordEndpoint.body),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const currentPassword = useField(control, 'currentPassword');
  const newPassword = useField(control, 'newPassword');

  async function changePassword(body: z.infer<typeof changePasswordEndpoint.body>) {
    try {
      await api.request(changePasswordEndpoint, { body });
      showToast('Password changed');
      onClose();
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_credentials')) throw error;
      setError('currentPassword', { message: 'That is not your current password.' });
    }
  }
  const save = useAsyncAction(handleSubmit(changePassword));

  return (
    <Sheet title="Change password" isDirty={formState.isDirty} onClose={onClose}>
      <Text color="muted">Your other phones will be signed out.</Text>
      <PasswordField {...currentPassword} label="Current password" />
      <PasswordField
        {...newPassword}
        isNew
        label="New password"
        onSubmitEditing={() => save.run()}
      />
      <ActionButton variant="primary" label="Save" action={save} />
    </Sheet>
  );
}
