import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { ChatScreen } from '../screens/ChatScreen';
import { PlannerScreen } from '../screens/PlannerScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { WardrobeScreen } from '../screens/WardrobeScreen';
import { COLUMN_WIDTH, themedStyles } from '../styles/theme';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const TABS: { name: keyof TabParams; screen: ComponentType; idle: IconName; active: IconName }[] = [
  { name: 'Scan', screen: ScanScreen, idle: 'camera-outline', active: 'camera' },
  { name: 'Chat', screen: ChatScreen, idle: 'chat-outline', active: 'chat' },
  { name: 'Planner', screen: PlannerScreen, idle: 'calendar-month-outline', active: 'calendar-month' },
  { name: 'Wardrobe', screen: WardrobeScreen, idle: 'wardrobe-outline', active: 'wardrobe' },
  { name: 'Settings', screen: SettingsScreen, idle: 'cog-outline', active: 'cog' },
];

/** The width of an average letter, as a share of the font's size. */
const LETTER_WIDTH = 0.56;

/** A label takes its tab's whole width, and all shrink together until the longest fits. */
function labelFit(titles: string[], barWidth: number): { width: number; maxWidth: number; fontSize: number } {
  const width = barWidth / titles.length;
  const fitting = width / (LETTER_WIDTH * Math.max(...titles.map(({ length }) => length)));
  return { width, maxWidth: width, fontSize: Math.max(9, Math.min(12, fitting)) };
}

export function HomeTabs(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const height = 60 + useSafeAreaInsets().bottom;
  const titleOf = (name: string): string => t(`tabs.${name.toLowerCase()}`);
  const label = labelFit(
    TABS.map(({ name }) => titleOf(name)),
    Math.min(useWindowDimensions().width, COLUMN_WIDTH),
  );
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height }],
        tabBarItemStyle: styles.tab,
      }}
    >
      {TABS.map(({ name, screen, idle, active }) => {
        const title = titleOf(name);
        return (
          <Tabs.Screen
            key={name}
            name={name}
            component={screen}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({ focused }) => (
                <Icon name={focused ? active : idle} color={focused ? 'text' : 'muted'} />
              ),
              tabBarLabel: ({ focused }) => (
                <Text
                  variant="caption"
                  color={focused ? 'text' : 'muted'}
                  centered
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                  style={label}
                >
                  {title}
                </Text>
              ),
            }}
          />
        );
      })}
    </Tabs.Navigator>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingTop: 2,
    backgroundColor: colors.screen,
    borderColor: colors.hairline,
    elevation: 0,
  },
  tab: { minWidth: 0 },
}));
