import { zodResolver } from '@hookform/resolvers/zod';
import { EMAIL_CODE_LIFETIME_MIN } from '@muster/core/accounts/credentials';
import {
  requestPasswordResetEndpoint,
  resetPasswordEndpoint,
} from '@muster/core/accounts/endpoints';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useField } from '../../../hooks/use-field';
import { usePorts, useSessionManager } from '../../../session/context';
import { sendRequest } from '../../../sync/http';
import { CodeField, EmailField, PasswordField } from '../CredentialFields';

interface CodeRequestFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

function CodeRequestForm({ initialEmail, onSent }: CodeRequestFormProps) {
  const ports = usePorts();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestPasswordResetEndpoint.body),
    defaultValues: { email: initialEmail },
  });
  const email = useField(control, 'email');
  const requestCode = useAsyncAction(
    handleSubmit(async (body) => {
      await sendRequest(ports, requestPasswordResetEndpoint, { body });
      onSent(body.email);
    }),
  );

  return (
    <>
      <Text color="muted">We will mail you a code for choosing a new password.</Text>
      <EmailField {...email} onSubmitEditing={() => requestCode.run()} />
      <ActionButton variant="primary" label="Send code" action={requestCode} />
    </>
  );
}

function NewPasswordForm({ email }: { email: string }) {
  const ports = usePorts();
  const { signIn } = useSessionManager();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordEndpoint.body),
    defaultValues: { email, code: '', password: '' },
  });
  const code = useField(control, 'code');
  const password = useField(control, 'password');
  const resetPassword = useAsyncAction(
    handleSubmit(async (body) => signIn(await sendRequest(ports, resetPasswordEndpoint, { body }))),
  );

  return (
    <>
      <Text color="muted">
        If {email} has an account, a code is on its way. It works for {EMAIL_CODE_LIFETIME_MIN}{' '}
        minutes. Your other phones will be signed out.
      </Text>
      <CodeField {...code} />
      <PasswordField
        {...password}
        isNew
        label="New password"
        onSubmitEditing={() => resetPassword.run()}
      />
      <ActionButton variant="primary" label="Save and sign in" action={resetPassword} />
    </>
  );
}

interface PasswordResetSheetProps {
  initialEmail: string;
  onClose: () => void;
}

export function PasswordResetSheet({ initialEmail, onClose }: PasswordResetSheetProps) {
  const [email, setEmail] = useState(initialEmail);
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleSent(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Sheet title="Reset password" isDirty={isCodeSent} onClose={onClose}>
      {isCodeSent ? (
        <>
          <NewPasswordForm email={email} />
          <Button label="Get a new code" onPress={() => setIsCodeSent(false)} />
        </>
      ) : (
        <CodeRequestForm initialEmail={email} onSent={handleSent} />
      )}
    </Sheet>
  );
}
