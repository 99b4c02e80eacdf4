import type { Movement } from '@muster/core/catalogue/movement';
import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Column } from '../../components/ui/Column';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { usePorts } from '../../session/context';
import { useLoopingVideo } from './use-looping-video';

interface DemonstrationPlayerProps {
  movement: Movement;
  onRetry: () => void;
}

export function DemonstrationPlayer({ movement, onRetry }: DemonstrationPlayerProps) {
  const { apiUrl } = usePorts();
  const [isPaused, setIsPaused] = useState(false);
  const [isSlow, setIsSlow] = useState(false);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const { player, status } = useLoopingVideo(movement.videoUrl, { isPaused, isSlow });

  if (status === 'error') {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title="Video not available"
        message="This video is not on your phone. Follow the cues below, or try again when you have signal."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }

  const caption = movement.isAnimated ? 'Animated demonstration' : 'Demonstration';
  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label={`${caption}: ${movement.name}`} style={styles.frame}>
        <VideoView
          player={player}
          contentFit="contain"
          nativeControls={false}
          playsInline
          allowsVideoFrameAnalysis={false}
          // Android's default surface is not clipped by rounded corners.
          surfaceType="textureView"
          onFirstFrameRender={() => setHasFirstFrame(true)}
          style={styles.layer}
        />
        {movement.posterUrl && !hasFirstFrame ? (
          <Image
            accessibilityLabel=""
            source={apiUrl + movement.posterUrl}
            contentFit="contain"
            style={styles.layer}
          />
        ) : null}
      </View>
      <Row style={styles.controls}>
        <Column fill>
          <Text variant="small" color="muted">
            {caption}
          </Text>
        </Column>
        {hasFirstFrame ? (
          <>
            <Chip
              role="checkbox"
              label="Slow"
              isSelected={isSlow}
              onPress={() => setIsSlow(!isSlow)}
            />
            <IconButton
              icon={isPaused ? 'play' : 'pause'}
              label={isPaused ? 'Play video' : 'Pause video'}
              size={20}
              isRaised
              onPress={() => setIsPaused(!isPaused)}
            />
          </>
        ) : (
          <ActivityIndicator
            aria-label="Loading video"
            color={colors.muted}
            style={styles.spinner}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  frame: { aspectRatio: 1, backgroundColor: colors.background },
  layer: { position: 'absolute', width: '100%', height: '100%' },
  controls: {
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
