import {
  createNavigationContainerRef,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { crashGuard } from '@/components/ui/CrashGuard';
import { LiveProvider } from '@/contexts/LiveConnection';
import { LINK_BASE } from '@/device/page';
import { useSession } from '@/stores/session';
import { colors } from '@/theme/tokens';
import type { StackParams } from '@/types/navigation';
import { ProfileSetupScreen } from './auth/profile-setup';
import { SignInScreen } from './auth/sign-in';
import { pathsOf, rowsOf, stackScreens, tabScreens } from './screens';
import { SessionTasks } from './session-tasks';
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

function SignedInStack(): ReactNode {
  const isProfileComplete = useSession(({ user }) => user?.profileComplete);
  return (
    <Stack.Navigator screenOptions={WITHOUT_HEADER} screenLayout={crashGuard}>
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
          <SessionTasks navigation={navigationRef} />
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
