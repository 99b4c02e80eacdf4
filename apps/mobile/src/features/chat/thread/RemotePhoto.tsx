import { Image, type ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../components/theme';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../session/context';
import { useAppSelector } from '../../../store/hooks';
import { selectConnectionCount } from '../state/status-slice';

interface RemotePhotoProps {
  /** A message's `photoUrl`. */
  url: string;
  contentFit: ImageContentFit;
}

/** Fills its parent. A failed download is repeated after the next reconnection. */
export function RemotePhoto({ url, contentFit }: RemotePhotoProps) {
  const { api, ports } = useServices();
  const connectionCount = useAppSelector(selectConnectionCount);
  const [token, setToken] = useState(() => ({
    value: api.getTokens().accessToken,
    isRefreshed: false,
  }));
  const [failedConnectionCount, setFailedConnectionCount] = useState<number | null>(null);

  function recordFailure() {
    setFailedConnectionCount(connectionCount);
    setToken({ value: token.value, isRefreshed: false });
  }

  // The image loader does not report the status, so any first failure is treated as an expired token.
  function handleError() {
    if (token.isRefreshed) return recordFailure();
    api
      .refreshTokens(token.value)
      .then(
        () => setToken({ value: api.getTokens().accessToken, isRefreshed: true }),
        recordFailure,
      );
  }

  if (failedConnectionCount === connectionCount) {
    return (
      <Column fill align="center" gap="xs" style={styles.failure}>
        <Icon name="image-outline" size={28} color="muted" />
        <Text variant="small" color="muted" align="center">
          Could not load this photo. Check your connection.
        </Text>
      </Column>
    );
  }
  return (
    <Image
      key={token.value}
      accessibilityLabel="Photo"
      source={{
        uri: ports.apiUrl + url,
        cacheKey: url,
        headers: { Authorization: `Bearer ${token.value}` },
      }}
      contentFit={contentFit}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({ failure: { justifyContent: 'center', padding: spacing.md } });
