import {
  APPLE_CANCELLED_ERROR,
  APPLE_RETURN_PATH,
  type AppleCredentials,
} from '@muster/core/accounts/apple-endpoints';
import { AuthRequest, ResponseType, makeRedirectUri } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

function getRedirectUri(): string {
  // `makeRedirectUri` omits the web app's base path. The route is a sibling of the sign-in page.
  if (Platform.OS === 'web') return new URL(APPLE_RETURN_PATH, window.location.href).href;
  return makeRedirectUri({ path: APPLE_RETURN_PATH });
}

export async function authorizeWithApple(
  authorizationEndpoint: string,
): Promise<AppleCredentials | null> {
  // The secret never enters the browser, so an intercepted identity token is useless.
  const nonceSecret = randomUUID();
  const request = new AuthRequest({
    clientId: 'muster',
    redirectUri: getRedirectUri(),
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceSecret) },
  });

  const result = await request.promptAsync({ authorizationEndpoint });
  if (!('params' in result) || result.params.error === APPLE_CANCELLED_ERROR) return null;
  const identityToken = result.params.id_token;
  if (result.error || !identityToken) {
    throw new Error(`Apple authorization failed with error code "${result.error?.code}".`);
  }
  return { identityToken, nonceSecret };
}
