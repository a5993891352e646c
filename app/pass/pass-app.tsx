import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { crashGuard } from '@/components/ui/CrashGuard';
import { LiveProvider } from '@/contexts/LiveConnection';
import { LINK_BASE } from '@/device/page';
import { useGatePass } from '@/stores/gatePass';
import type { StackParams } from '@/types/navigation';
import { PairingScreen } from './pairing';
import { PassRollCallScreen } from './roll-call';
import { PassScannerScreen } from './scanner';

type PassParams = { Scanner: undefined } & Pick<StackParams, 'RollCall'>;

const Stack = createNativeStackNavigator<PassParams>();

const linking: LinkingOptions<PassParams> = {
  prefixes: [],
  config: {
    path: LINK_BASE,
    initialRouteName: 'Scanner',
    screens: { Scanner: 'gate', RollCall: 'gate/:campId/roll-calls/:id' },
  },
};

/** All that the holder of a gate pass sees. It stands in for the account's screens, and shares no data with them. */
export function PassApp(): ReactNode {
  const { t } = useTranslation();
  const { pass, code } = useGatePass();
  if (!pass || code) return <PairingScreen key={code} />;
  return (
    <NavigationContainer linking={linking} documentTitle={{ formatter: () => t('pass.title') }}>
      <LiveProvider token={pass.token}>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={crashGuard}>
          <Stack.Screen name="Scanner">{() => <PassScannerScreen stored={pass} />}</Stack.Screen>
          <Stack.Screen name="RollCall">
            {({ route }) => <PassRollCallScreen pass={pass} id={route.params.id} />}
          </Stack.Screen>
        </Stack.Navigator>
      </LiveProvider>
    </NavigationContainer>
  );
}
