import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { RADII } from '@/theme/tokens';
import { newId } from '@/utils/newId';

import type { Action } from '../Button';
import { HEADER_HEIGHT } from '../layout/HeaderBar';

const useNotice = create<{ notice?: { id: string; text: string; action?: Action } }>(() => ({}));

function withdraw(id: string): void {
  if (useNotice.getState().notice?.id === id) useNotice.setState({ notice: undefined });
}

/** Shows a passing message, and returns a way to withdraw it early. */
export function notify(text: string, action?: Action): () => void {
  const id = newId();
  useNotice.setState({ notice: { id, text, action } });
  return () => withdraw(id);
}

/** Shows notices beneath the header, because every screen keeps its controls at the bottom. */
export function NoticeHost(): ReactNode {
  const { notice } = useNotice();
  const { top } = useSafeAreaInsets();
  if (!notice) return null;
  return (
    <Snackbar
      key={notice.id}
      visible
      duration={notice.action ? 5000 : 3000}
      action={notice.action}
      onDismiss={() => withdraw(notice.id)}
      pointerEvents={notice.action ? 'box-none' : 'none'}
      wrapperStyle={{
        top: top + HEADER_HEIGHT - 8,
        bottom: undefined,
        paddingBottom: 0,
        maxWidth: 480,
        alignSelf: 'center',
      }}
      style={{ borderRadius: RADII.card }}
    >
      {notice.text}
    </Snackbar>
  );
}
