import { MAX_MESSAGE_LENGTH, messageTextSchema, type Message } from '@muster/core/chat/message';
import { formatValidationError } from '@muster/core/lib/schemas';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../components/theme';
import { Column } from '../../../components/ui/Column';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Input } from '../../../components/ui/Input';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { usePorts } from '../../../session/context';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { choosePhoto, type PhotoChoice } from '../actions/choose-photo';
import { sendMessage } from '../actions/message-actions';
import { formatContent } from '../format';
import { messageDraftChanged, selectMessageDraft } from '../state/outbox-slice';
import { PhotoAttachment } from './PhotoAttachment';
import { QuoteBlock } from './QuoteBlock';

interface ComposerProps {
  roomId: string;
  replyTo: Message | undefined;
  onClearReply: () => void;
  onSend: () => void;
}

function RemovableRow(props: { label: string; onRemove: () => void; children: ReactNode }) {
  return (
    <Row>
      <Column fill>{props.children}</Column>
      <IconButton
        icon="close"
        size={20}
        color="muted"
        label={props.label}
        onPress={props.onRemove}
      />
    </Row>
  );
}

export function Composer({ roomId, replyTo, onClearReply, onSend }: ComposerProps) {
  const dispatch = useAppDispatch();
  const { photoLibrary, createUuid } = usePorts();
  const inputRef = useRef<TextInput>(null);
  const draft = useAppSelector((state) => selectMessageDraft(state, roomId));
  const [photoChoice, setPhotoChoice] = useState<PhotoChoice | null>(null);
  const attachPhoto = useAsyncAction(async () => {
    const choice = await choosePhoto(photoLibrary);
    if (choice) setPhotoChoice(choice);
  });

  const replyToId = replyTo?.id;
  const photo = photoChoice?.status === 'ready' ? photoChoice.photo : null;
  const { data: text = '', error: textError } = messageTextSchema.safeParse(draft);
  const canSend = !textError && !attachPhoto.isPending && (text !== '' || photo !== null);

  useEffect(() => {
    if (replyToId) inputRef.current?.focus();
  }, [replyToId]);

  function submitMessage() {
    const photoId = photo ? createUuid() : undefined;
    void dispatch(
      sendMessage({ message: { id: createUuid(), roomId, text, replyToId, photoId }, photo }),
    );
    setPhotoChoice(null);
    onClearReply();
    onSend();
  }

  return (
    <>
      {replyTo ? (
        <RemovableRow label="Cancel reply" onRemove={onClearReply}>
          <QuoteBlock title={`Replying to ${replyTo.senderName}`} text={formatContent(replyTo)} />
        </RemovableRow>
      ) : null}
      {photoChoice ? (
        <RemovableRow
          label={photo ? 'Remove photo' : 'Dismiss'}
          onRemove={() => setPhotoChoice(null)}
        >
          <PhotoAttachment choice={photoChoice} />
        </RemovableRow>
      ) : null}
      {textError ? (
        <Text role="alert" variant="small" color="redText">
          {formatValidationError(textError)}
          {draft.length > MAX_MESSAGE_LENGTH ? ` This has ${draft.trim().length}.` : ''}
        </Text>
      ) : null}
      <Row align="flex-end">
        <IconButton
          isRaised
          icon="image-outline"
          size={20}
          label="Attach a photo"
          isDisabled={attachPhoto.isPending}
          onPress={attachPhoto.run}
        />
        <Input
          ref={inputRef}
          multiline
          label="Message"
          placeholder="Message"
          value={draft}
          onChange={(value) => dispatch(messageDraftChanged({ roomId, text: value }))}
          style={styles.input}
        />
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          onPress={submitMessage}
          style={styles.sendButton}
        >
          <Icon name="arrow-up" size={22} color="onAccent" />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
    // A native multiline input grows with its text, and a textarea does so only with this property.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  sendButton: { alignItems: 'center', borderRadius: radii.pill, backgroundColor: colors.accent },
});
