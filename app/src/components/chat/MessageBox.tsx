import { CHAT_LIMITS } from '@outfit/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../services/photos';
import { draftChanged, selectDraft } from '../../store/chatSlice';
import { selectOnline } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radius, space, TOUCH_SIZE } from '../../styles/theme';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { PhotoSourceSheet } from '../common/PhotoSourceSheet';
import { Picture } from '../common/Picture';
import { Pill, PillGroup } from '../common/Pill';
import { growingBox } from './growingBox';

interface Props {
  /** What is typed is kept under this key while the user looks elsewhere. */
  draftKey: string;
  /** Ready-made messages, as translation keys. */
  prompts: string[];
  waiting?: boolean;
  onSend(text: string, photo?: Photo): void;
}

const PHOTO_PROMPTS = ['chat.askGoesWith', 'chat.askBuy'];

export function MessageBox({ draftKey, prompts, waiting, onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const draft = useAppSelector((state) => selectDraft(state, draftKey));
  const [photo, setPhoto] = useState<Photo>();
  const [attaching, setAttaching] = useState(false);
  const type = (text: string): void => void dispatch(draftChanged({ key: draftKey, text }));
  const ready = online && !waiting;

  function send(text: string): void {
    if (!ready || !(text || photo)) return;
    onSend(text, photo);
    type('');
    setPhoto(undefined);
  }

  return (
    <>
      {!online && <Notice icon="wifi-off" message={t('common.offline')} />}
      {photo && (
        <View style={styles.line}>
          <Picture uri={photo.uri} label={t('chat.photo')} contentFit="cover" style={styles.photo} />
          <IconButton icon="close" label={t('common.remove')} onPress={() => setPhoto(undefined)} />
        </View>
      )}
      {ready && !draft && (photo || prompts.length > 0) && (
        <PillGroup>
          {(photo ? PHOTO_PROMPTS : prompts).map((key) => (
            <Pill key={key} label={t(key)} onPress={() => send(t(key))} />
          ))}
        </PillGroup>
      )}
      <View style={[styles.line, styles.atFoot]}>
        <IconButton
          icon="image-plus"
          fill="tile"
          label={t('chat.attach')}
          onPress={() => setAttaching(true)}
        />
        <View style={styles.field}>
          <Field
            hideLabel
            label={t('chat.message')}
            placeholder={t('chat.message')}
            value={draft}
            maxLength={CHAT_LIMITS.textLength}
            enterKeyHint="send"
            onChangeText={type}
            style={styles.text}
            {...growingBox(() => send(draft.trim()))}
          />
        </View>
        <IconButton
          icon="send"
          fill="accent"
          label={t('chat.send')}
          disabled={!ready || !(draft.trim() || photo)}
          onPress={() => send(draft.trim())}
        />
      </View>
      {attaching && (
        <PhotoSourceSheet title={t('chat.attach')} onPhoto={setPhoto} onClose={() => setAttaching(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  atFoot: { alignItems: 'flex-end' },
  field: { flex: 1 },
  text: { minHeight: TOUCH_SIZE, maxHeight: 124 },
  photo: { width: 72, height: 72, borderRadius: radius.tile },
});
