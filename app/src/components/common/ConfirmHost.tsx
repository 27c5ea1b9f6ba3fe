import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { currentQuestion } from '../../services/prompts';
import { radius, space, themedStyles } from '../../styles/theme';
import { createSignal, useSignal } from '../../utils/signal';
import { useIsTopmost } from '../../utils/useIsTopmost';
import { Button } from './Button';
import { DirectionView } from './DirectionView';
import { Text } from './Text';

const hosts = createSignal<string[]>([]);

/** Shows `confirm`'s question. Each sheet has its own host, since iOS presents a modal only from the topmost one. */
export function ConfirmHost(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const question = useSignal(currentQuestion);
  if (!useIsTopmost(hosts) || !question) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={question.title}
      onRequestClose={() => question.answer(false)}
    >
      <DirectionView style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {question.title}
          </Text>
          {question.message ? <Text color="muted">{question.message}</Text> : null}
          <View style={styles.buttons}>
            <Button kind="plain" label={t('common.cancel')} onPress={() => question.answer(false)} />
            <Button
              kind={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => question.answer(true)}
            />
          </View>
        </ScrollView>
      </DirectionView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    backgroundColor: colors.screen,
  },
  content: { gap: space.md, padding: space.lg },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: space.sm,
  },
}));
