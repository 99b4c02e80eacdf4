import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../components/theme';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { ConfirmedButton } from '../../../components/ui/ConfirmedButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { sendOutboxEntry } from '../actions/message-actions';
import {
  entryRemoved,
  selectOutboxEntries,
  selectSendAttempt,
  type OutboxEntry,
} from '../state/outbox-slice';
import { selectIsConnected } from '../state/status-slice';
import { Bubble, BubblePhoto, BubbleText } from './Bubble';

function SendFailure({ entry, errorMessage }: { entry: OutboxEntry; errorMessage?: string }) {
  const dispatch = useAppDispatch();
  const advice = useAppSelector(selectIsConnected)
    ? 'This did not go through. Retry to send it.'
    : 'Chat needs a connection. Retry when you have one.';
  return (
    <>
      <Text role="alert" variant="small" color="redText" align="right">
        {errorMessage ?? advice}
      </Text>
      <Row justify="flex-end">
        <ConfirmedButton
          variant="plain"
          label="Discard"
          title="Discard this message?"
          message="It will be removed from this phone."
          confirmLabel="Discard message"
          action={async () => dispatch(entryRemoved(entry.message.id))}
        />
        <Button
          icon="refresh"
          label="Retry"
          onPress={() => void dispatch(sendOutboxEntry(entry))}
        />
      </Row>
    </>
  );
}

function UnsentMessage({ entry }: { entry: OutboxEntry }) {
  const { message, photo } = entry;
  const attempt = useAppSelector((state) => selectSendAttempt(state, message.id));

  return (
    <Column gap="xs" style={styles.entry}>
      <Bubble isOwn hasPhoto={photo !== null}>
        {photo ? (
          <BubblePhoto aspectRatio={photo.widthPx / photo.heightPx}>
            <Image
              accessibilityLabel="Your photo"
              source={photo.uri}
              style={StyleSheet.absoluteFill}
            />
          </BubblePhoto>
        ) : null}
        <BubbleText text={message.text} status={attempt?.isPending ? 'Sending' : 'Not sent'} />
      </Bubble>
      {attempt?.isPending ? null : (
        <SendFailure entry={entry} errorMessage={attempt?.errorMessage} />
      )}
    </Column>
  );
}

export function UnsentMessages({ roomId }: { roomId: string }) {
  const entries = useAppSelector(selectOutboxEntries).filter(
    ({ message }) => message.roomId === roomId,
  );
  return (
    <View>
      {entries.map((entry) => (
        <UnsentMessage key={entry.message.id} entry={entry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ entry: { paddingTop: spacing.sm } });
