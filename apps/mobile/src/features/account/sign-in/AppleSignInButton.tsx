import {
  appleAuthorizeEndpoint,
  appleSignInEndpoint,
  getSignInMethodsEndpoint,
} from '@muster/core/accounts/apple-endpoints';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../../components/theme';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { usePorts, useSessionManager } from '../../../session/context';
import { sendRequest } from '../../../sync/http';
import { ignoreRequestError } from '../../../sync/request-error';

function useIsAppleConfigured(): boolean {
  const ports = usePorts();
  const [isConfigured, setIsConfigured] = useState(false);

  useEffect(() => {
    function fetchMethods() {
      sendRequest(ports, getSignInMethodsEndpoint, {})
        .then((methods) => setIsConfigured(methods.apple))
        .catch(ignoreRequestError);
    }
    fetchMethods();
    return ports.lifecycle.subscribe((event) => {
      if (event === 'online' || event === 'foreground') fetchMethods();
    });
  }, [ports]);

  return isConfigured;
}

/** Apple's guidelines require a white button on a dark ground, which the kit's Button is not. */
export function AppleSignInButton() {
  const ports = usePorts();
  const { signIn } = useSessionManager();
  const isConfigured = useIsAppleConfigured();
  const authorize = useAsyncAction(async () => {
    const body = await ports.authorizeWithApple(ports.apiUrl + appleAuthorizeEndpoint.path);
    if (body) await signIn(await sendRequest(ports, appleSignInEndpoint, { body }));
  });
  if (!isConfigured) return null;

  return (
    <>
      <Touchable
        aria-busy={authorize.isPending}
        disabled={authorize.isPending}
        onPress={() => authorize.run()}
        style={styles.button}
      >
        <Row justify="center">
          {authorize.isPending ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon name="logo-apple" color="onAccent" />
          )}
          <Text variant="bodyStrong" color="onAccent">
            Continue with Apple
          </Text>
        </Row>
      </Touchable>
      <Notice tone="red" message={authorize.errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.control, borderRadius: radii.control, backgroundColor: colors.text },
});
