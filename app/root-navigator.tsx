import {
  createNavigationContainerRef,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveProvider } from '@/contexts/LiveConnection';
import { LINK_BASE } from '@/device/page';
import { useRideNotices } from '@/hooks/travel';
import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { useSession } from '@/stores/session';
import { colors } from '@/theme/tokens';
import type { StackParams } from '@/types/navigation';
import { ProfileSetupScreen } from './auth/profile-setup';
import { SignInScreen } from './auth/sign-in';
import { pathsOf, rowsOf, stackScreens, tabScreens } from './screens';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParams>();
const WITHOUT_HEADER = { headerShown: false };
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, border: colors.line },
};

export const navigationRef = createNavigationContainerRef<StackParams>();

const linking: LinkingOptions<StackParams> = {
  prefixes: [],
  config: {
    path: LINK_BASE,
    // Puts the tabs under a screen that is opened by its address, so that its back arrow leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      ProfileSetup: 'profile',
      Tabs: { screens: pathsOf(tabScreens) },
      ...pathsOf(stackScreens),
    },
  },
};

/** What runs for a whole session. It draws nothing, so that a sync never redraws the screens. */
function SessionTasks(): null {
  useBackgroundSync();
  useRideNotices();
  return null;
}

function SignedInStack(): ReactNode {
  const isProfileComplete = useSession(({ user }) => user?.profileComplete);
  return (
    <Stack.Navigator screenOptions={WITHOUT_HEADER}>
      {isProfileComplete ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {rowsOf(stackScreens).map(([name, { component }]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </>
      ) : (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const token = useSession((session) => session.token);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {token ? (
        <LiveProvider token={token}>
          <SessionTasks />
          <SignedInStack />
        </LiveProvider>
      ) : (
        <Stack.Navigator screenOptions={WITHOUT_HEADER}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
