import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { crashGuard } from '@/components/ui/CrashGuard';
import { Icon } from '@/components/ui/Icon';
import { useNoticeCount } from '@/hooks/rideNotices';
import { colors, fonts, TOUCH_SIZE } from '@/theme/tokens';
import type { TabParams } from '@/types/navigation';
import { rowsOf, tabScreens } from './screens';

const Tabs = createBottomTabNavigator<TabParams>();

const LETTER_WIDTH = 10;
const ICONS = {
  Home: 'home',
  Camps: 'bonfire',
  Tickets: 'qr-code',
  Family: 'people',
  Settings: 'settings',
} as const;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const notices = useNoticeCount();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={crashGuard}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarIcon: ({ focused, color }) => (
          <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
        ),
        tabBarBadge: name === 'Camps' && notices > 0 ? notices : undefined,
        tabBarBadgeStyle: { backgroundColor: colors.danger, fontFamily: fonts.strong },
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.strong, fontWeight: 'normal', fontSize: 11, lineHeight: 16 },
        // Sized by their labels, since "Acampamentos" does not fit a fifth of a small phone.
        tabBarItemStyle: { minWidth: Math.max(TOUCH_SIZE, LETTER_WIDTH * (t(`tabs.${name}`).length - 2)) },
        tabBarStyle: { height: 58 + bottom },
      })}
    >
      {rowsOf(tabScreens).map(([name, { component }]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
