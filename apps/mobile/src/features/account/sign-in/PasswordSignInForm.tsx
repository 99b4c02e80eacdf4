import { zodResolver } from '@hookform/resolvers/zod';
import type { Credentials } from '@muster/core/accounts/credentials';
import { logInEndpoint, signUpEndpoint } from '@muster/core/accounts/endpoints';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Segments } from '../../../components/ui/Segments';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useField } from '../../../hooks/use-field';
import { usePorts, useSessionManager } from '../../../session/context';
import { sendRequest } from '../../../sync/http';
import { hasErrorCode } from '../../../sync/request-error';
import { EmailField, PasswordField } from '../CredentialFields';
import { PasswordResetSheet } from './PasswordResetSheet';

const MODES = [
  { value: false, label: 'Sign in' },
  { value: true, label: 'New account' },
];

export function PasswordSignInForm() {
  const ports = usePorts();
  const { signIn } = useSessionManager();
  const [isNewAccount, setIsNewAccount] = useState(false);
  const [isResetOpen, setIsResetOpen] = useState(false);
  const passwordInputRef = useRef<TextInput>(null);
  const endpoint = isNewAccount ? signUpEndpoint : logInEndpoint;

  const { control, handleSubmit, clearErrors } = useForm<Credentials>({
    resolver: zodResolver(endpoint.body),
    defaultValues: { email: '', password: '' },
  });
  const email = useField(control, 'email');
  const password = useField(control, 'password');

  function changeMode(isNew: boolean) {
    setIsNewAccount(isNew);
    clearErrors();
  }

  async function sendCredentials(body: Credentials) {
    try {
      await signIn(await sendRequest(ports, endpoint, { body }));
    } catch (error) {
      if (hasErrorCode(error, 'email_taken')) setIsNewAccount(false);
      throw error;
    }
  }
  const submit = useAsyncAction(handleSubmit(sendCredentials));

  return (
    <>
      <Segments label="Account" options={MODES} value={isNewAccount} onChange={changeMode} />
      <Card>
        <EmailField
          {...email}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInputRef.current?.focus()}
        />
        <PasswordField
          {...password}
          ref={passwordInputRef}
          label="Password"
          isNew={isNewAccount}
          onSubmitEditing={() => submit.run()}
        />
        <ActionButton
          variant="primary"
          label={isNewAccount ? 'Create account' : 'Sign in'}
          action={submit}
        />
        {isNewAccount ? null : (
          <Button variant="plain" label="Forgot password?" onPress={() => setIsResetOpen(true)} />
        )}
      </Card>
      {isResetOpen ? (
        <PasswordResetSheet initialEmail={email.value} onClose={() => setIsResetOpen(false)} />
      ) : null}
    </>
  );
}
