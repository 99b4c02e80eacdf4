import { BYTES_PER_MEGABYTE } from '@muster/core/api/endpoint';
import { MAX_PHOTO_BYTES } from '@muster/core/chat/photo';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { radii } from '../../../components/theme';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { PermissionNotice } from '../../account/PermissionNotice';
import type { PhotoChoice } from '../actions/choose-photo';

/** Rounds up, so that a photo just over the limit never reads as equal to it. */
function formatMegabytes(sizeBytes: number): string {
  return `${Math.ceil((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10} MB`;
}

/** The photo that will be sent, or the reason why the chosen one cannot be. */
export function PhotoAttachment({ choice }: { choice: PhotoChoice }) {
  switch (choice.status) {
    case 'ready':
      return (
        <Row gap="md">
          <Image
            accessibilityLabel="Attached photo"
            source={choice.photo.uri}
            style={styles.thumbnail}
          />
          <Text variant="small" color="muted">
            Its location and camera details are removed.
          </Text>
        </Row>
      );
    case 'tooLarge':
      return (
        <Notice
          tone="red"
          message={`That photo is ${formatMegabytes(choice.sizeBytes)} and the limit is ${formatMegabytes(MAX_PHOTO_BYTES)}. Choose a smaller one.`}
        />
      );
    case 'unreadable':
      return (
        <Notice tone="red" message="That file could not be read as a photo. Choose another one." />
      );
    case 'denied':
      return (
        <PermissionNotice message="Muster needs access to your photos to send one. It reads only the one you choose." />
      );
  }
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
});
