import '@/theme/global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { drawPaperIcon } from '@/components/ui/Icon';
import { NoticeBar } from '@/components/ui/NoticeBar';
import { keepAppOffline } from '@/device/page';
import { cache } from '@/stores/cache';
import { restoreGatePass, useGatePass } from '@/stores/gatePass';
import { restoreStores } from '@/stores/persisted';
import { restoreSession, useSession } from '@/stores/session';
import { fontFiles } from '@/theme/fontFiles';
import { paperTheme } from '@/theme/paper';
import { PassApp } from './pass/pass-app';
import { RootNavigator } from './root-navigator';

const PAPER_SETTINGS = { icon: drawPaperIcon };

/** Start-up reads only the device, so tickets open with no network. */
export function App(): ReactNode {
  const [hasFonts, fontFailure] = useFonts(fontFiles);
  const isRestored = useSession((session) => session.isRestored);
  const isAtGate = useGatePass(({ isOpen }) => isOpen);
  useEffect(() => {
    void restoreStores().then(restoreGatePass).then(restoreSession).then(keepAppOffline);
  }, []);

  if (!isRestored || !(hasFonts || fontFailure)) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={cache}>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <StatusBar style="dark" />
          {isAtGate ? <PassApp /> : <RootNavigator />}
          <NoticeBar />
        </PaperProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
