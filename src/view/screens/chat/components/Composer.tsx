import Camera from 'lucide-react-native/icons/camera';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput as NativeTextInput } from 'react-native';

import {
  createThemedStyles,
  FieldMessage,
  IconButton,
  radii,
  Row,
  showToast,
  sizes,
  spacing,
  TextInput,
} from '@/design-system';
import type { LocalImage } from '@/services';
import { sendDraft, sendMessageAction } from '@/shared/api/chat/actions';
import { draftChanged, selectDraftText } from '@/shared/api/chat/chatSlice';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { emitTyping } from '@/shared/socket';
import { PhotoCapture } from '@/view/elements';

const MESSAGE_MAX_LENGTH = 2000;
const TYPING_INTERVAL_MS = 3000;

export const Composer = memo(({ orderId }: { orderId: string }): ReactNode => {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectDraftText(state, orderId));
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  // Text sent while a photo is being resized would overtake it.
  const [isStoringPhoto, setIsStoringPhoto] = useState(false);
  const inputRef = useRef<NativeTextInput>(null);
  const typingEmittedAt = useRef(0);
  // The server counts code points.
  const length = [...draft.trim()].length;
  const excessLength = length - MESSAGE_MAX_LENGTH;

  function changeDraft(text: string): void {
    dispatch(draftChanged({ orderId, text }));
    if (text !== '' && Date.now() - typingEmittedAt.current >= TYPING_INTERVAL_MS) {
      typingEmittedAt.current = Date.now();
      dispatch(emitTyping(orderId));
    }
  }

  async function sendPhoto(image: LocalImage): Promise<void> {
    setIsStoringPhoto(true);
    await dispatch(
      sendMessageAction.enqueue({ orderId }, [{ image, purpose: 'chat_photo' }]),
    ).catch(() => showToast(t('composer.photoFailed'), 'danger'));
    setIsStoringPhoto(false);
  }

  return (
    <>
      {excessLength > 0 && <FieldMessage error={t('composer.tooLong', { count: excessLength })} />}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon={Camera}
          label={t('composer.addPhoto')}
          size={sizes.touchTarget}
          round
          disabled={isStoringPhoto}
          onPress={() => setIsCameraOpen(true)}
        />
        <TextInput
          ref={inputRef}
          aria-label={t('composer.placeholder')}
          placeholder={t('composer.placeholder')}
          value={draft}
          onChangeText={changeDraft}
          multiline
          style={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          label={t('composer.send')}
          variant="primary"
          size={sizes.touchTarget}
          round
          disabled={excessLength > 0 || isStoringPhoto}
          onPress={() => (length > 0 ? dispatch(sendDraft(orderId)) : inputRef.current?.focus())}
        />
      </Row>
      <PhotoCapture
        visible={isCameraOpen}
        title={t('composer.photoTitle')}
        onCapture={sendPhoto}
        onClose={() => setIsCameraOpen(false)}
      />
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 124,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderRadius: radii.floating,
    backgroundColor: colors.inset,
  },
}));
