import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../../components/theme';
import { IconButton } from '../../../components/ui/IconButton';
import { RemotePhoto } from './RemotePhoto';

/** Only iOS scroll views zoom. */
const MAX_ZOOM_SCALE = 4;

export function PhotoViewer({ url, onClose }: { url: string; onClose: () => void }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photo"
      onRequestClose={onClose}
    >
      <ScrollView
        maximumZoomScale={MAX_ZOOM_SCALE}
        style={styles.viewer}
        contentContainerStyle={styles.viewer}
      >
        <RemotePhoto url={url} contentFit="contain" />
      </ScrollView>
      <View style={[styles.closeButton, { top: insets.top + spacing.lg }]}>
        <IconButton isRaised icon="close" label="Close" onPress={onClose} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
  closeButton: { position: 'absolute', right: spacing.lg },
});
