import { MIN_PASSWORD_LENGTH } from '@muster/core/accounts/credentials';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../components/theme';
import { Field } from '../../components/ui/Field';
import { IconButton } from '../../components/ui/IconButton';
import { Input } from '../../components/ui/Input';
import { TextField } from '../../components/ui/TextField';

type TextFieldProps = ComponentProps<typeof TextField>;

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      {...props}
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function CodeField(props: Omit<TextFieldProps, 'label'>) {
  return <TextField {...props} label="Code" inputMode="numeric" autoComplete="one-time-code" />;
}

export function PasswordField({
  isNew,
  errorMessage,
  ...input
}: TextFieldProps & { isNew?: boolean }) {
  const [isVisible, setIsVisible] = useState(false);
  const hint = isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined;

  return (
    <Field label={input.label} hint={hint} errorMessage={errorMessage}>
      <View>
        <Input
          {...input}
          isInvalid={errorMessage !== undefined}
          secureTextEntry={!isVisible}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          style={styles.passwordInput}
        />
        <View style={styles.visibilityButton}>
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? 'Hide characters' : 'Show characters'}
            color="muted"
            size={20}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  passwordInput: { paddingRight: sizes.touchTarget },
  visibilityButton: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
