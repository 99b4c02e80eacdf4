import { zodResolver } from '@hookform/resolvers/zod';
import { EMAIL_CODE_LIFETIME_MIN } from '@muster/core/accounts/credentials';
import { requestVerificationEndpoint, verifyEmailEndpoint } from '@muster/core/accounts/endpoints';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/ToastHost';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useField } from '../../../hooks/use-field';
import { useServices } from '../../../session/context';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../sync/selectors';
import { CodeField } from '../CredentialFields';
import type { ClosableProps } from '../SheetRow';

export function VerifyEmailSheet({ onClose }: ClosableProps) {
  const { api, synchronize } = useServices();
  const { email } = useAppSelector(selectUser);
  const [isCodeResent, setIsCodeResent] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(verifyEmailEndpoint.body),
    defaultValues: { code: '' },
  });
  const code = useField(control, 'code');

  const verifyEmail = useAsyncAction(
    handleSubmit(async (body) => {
      await api.request(verifyEmailEndpoint, { body });
      await synchronize();
      showToast('Address confirmed');
      onClose();
    }),
  );
  const resendCode = useAsyncAction(async () => {
    setIsCodeResent(false);
    await api.request(requestVerificationEndpoint, {});
    setIsCodeResent(true);
  });

  return (
    <Sheet title="Confirm your address" onClose={onClose}>
      <Text color="muted">
        Enter the code that we mailed to {email}. It works for {EMAIL_CODE_LIFETIME_MIN} minutes. An
        administrator can add you to a team only after this.
      </Text>
      <CodeField {...code} onSubmitEditing={() => verifyEmail.run()} />
      <ActionButton variant="primary" label="Confirm" action={verifyEmail} />
      <Notice tone="green" message={isCodeResent ? 'A new code is on its way.' : null} />
      <ActionButton label="Get a new code" action={resendCode} />
    </Sheet>
  );
}
