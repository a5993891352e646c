import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { useNotice } from '@/stores/notice';
import { TapShield } from './PressGuards';

const ABOVE_TAB_BAR = { bottom: 64 };

/** What lies over every screen: the current notice, and the guard against a double tap. */
export function NoticeBar(): ReactNode {
  const { notice } = useNotice();
  return (
    <>
      {notice && (
        <Snackbar
          key={notice.text}
          visible
          action={notice.action}
          wrapperStyle={ABOVE_TAB_BAR}
          onDismiss={() => useNotice.setState({ notice: null })}
        >
          {notice.text}
        </Snackbar>
      )}
      <TapShield />
    </>
  );
}
