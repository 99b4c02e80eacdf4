import { zodResolver } from '@hookform/resolvers/zod';
import { MIN_PASSWORD_LENGTH, type Credentials } from '@muster/core/accounts/credentials';
import { logInEndpoint, signUpEndpoint } from '@muster/core/accounts/endpoints';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { TextField } from '../../components/ui/TextField';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useField } from '../../hooks/use-field';
import { usePorts, useSessionManager } from '../../session/context';
import { sendRequest } from '../../sync/http';

const MODES = [
  { value: false, label: 'Sign in' },
  { value: true, label: 'New account' },
];

export function SignInScreen() {
  const ports = usePorts();
  const { signIn } = useSessionManager();
  const [isNewAccount, setIsNewAccount] = useState(false);
  const endpoint = isNewAccount ? signUpEndpoint : logInEndpoint;

  const { control, handleSubmit } = useForm<Credentials>({
    resolver: zodResolver(endpoint.body),
    defaultValues: { email: '', password: '' },
  });
  const email = useField(control, 'email');
  const password = useField(control, 'password');
  const submit = useAsyncAction(() =>
    handleSubmit(async (body) => signIn(await sendRequest(ports, endpoint, { body })))(),
  );

  return (
    <Screen eyebrow="Train to your readiness" title="Muster">
      <Segments label="Account" options={MODES} value={isNewAccount} onChange={setIsNewAccount} />
      <TextField
        {...email}
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        {...password}
        label="Password"
        hint={isNewAccount ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        onSubmitEditing={() => submit.run()}
      />
      <Notice tone="red" message={submit.errorMessage} />
      <Button
        variant="primary"
        label={isNewAccount ? 'Create account' : 'Sign in'}
        isLoading={submit.isPending}
        onPress={submit.run}
      />
    </Screen>
  );
}
