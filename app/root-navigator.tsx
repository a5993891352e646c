import { createNavigationContainerRef, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { crashGuard } from '@/components/ui/CrashGuard';
import { LiveProvider } from '@/contexts/LiveConnection';
import { handedLink } from '@/device/handedLink';
import { useWipeIfDeleted } from '@/hooks/account';
import { useOpenedLink } from '@/stores/openedLink';
import { useSession } from '@/stores/session';
import { colors } from '@/theme/tokens';
import type { StackParams } from '@/types/navigation';
import { JoinScreen } from './auth/join';
import { LinkScreen } from './auth/link';
import { ProfileSetupScreen } from './auth/profile-setup';
import { SignInScreen } from './auth/sign-in';
import { linking } from './linking';
import { rowsOf, stackScreens } from './screens';
import { SessionTasks } from './session-tasks';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParams>();
const WITHOUT_HEADER = { headerShown: false };
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, border: colors.line },
};

export const navigationRef = createNavigationContainerRef<StackParams>();

function SignedInStack(): ReactNode {
  // A profile that an earlier release stored does not say, and must open offline.
  const isStranger = useSession(({ user }) => user?.hasJoined === false);
  const isProfileComplete = useSession(({ user }) => user?.profileComplete);
  const screens = isProfileComplete ? (
    <>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        initialParams={handedLink() ? { screen: 'Tickets' } : undefined}
      />
      {rowsOf(stackScreens).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </>
  ) : (
    <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
  );
  return (
    <Stack.Navigator screenOptions={WITHOUT_HEADER} screenLayout={crashGuard}>
      {isStranger ? <Stack.Screen name="Join" component={JoinScreen} /> : screens}
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const token = useSession((session) => session.token);
  const { code } = useOpenedLink();
  useWipeIfDeleted();
  if (code) return <LinkScreen key={code} code={code} />;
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
