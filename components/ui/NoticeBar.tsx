import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { useNotice } from '@/stores/notice';

const ABOVE_TAB_BAR = { bottom: 64 };

export function NoticeBar(): ReactNode {
  const { notice } = useNotice();
  if (!notice) return null;
  return (
    <Snackbar
      key={notice.text}
      visible
      action={notice.action}
      wrapperStyle={ABOVE_TAB_BAR}
      onDismiss={() => useNotice.setState({ notice: null })}
    >
      {notice.text}
    </Snackbar>
  );
}
