import type { NotificationCategory } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, themedStyles } from '../../styles/theme';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Touch } from '../common/Touch';

export const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  scanReady: 'camera-outline',
  lookReminder: 'heart-outline',
  plannerReminder: 'calendar-month-outline',
  trends: 'trending-up',
};

interface Props {
  category: NotificationCategory;
  on: boolean;
  onToggle(): void;
}

/** The whole row is the switch. Its knob is drawn here, since the web's own does not mirror. */
export function CategoryToggle({ category, on, onToggle }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = t(`notifications.${category}.title`);
  const detail = t(`notifications.${category}.detail`);
  return (
    <Touch role="switch" label={title} accessibilityHint={detail} aria-checked={on} onPress={onToggle}>
      <Row
        icon={CATEGORY_ICONS[category]}
        title={title}
        detail={detail}
        end={
          <View style={[styles.track, on && styles.trackOn]}>
            <View style={[styles.knob, on && styles.knobOn]} />
          </View>
        }
      />
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 50,
    height: 30,
    padding: 4,
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  trackOn: { padding: 2, alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  knob: { width: 18, height: 18, borderRadius: radius.round, backgroundColor: colors.muted },
  knobOn: { width: 23, height: 23, backgroundColor: colors.onAccent },
}));
