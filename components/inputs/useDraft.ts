import { useEffect, useRef, useState } from 'react';

import { newId } from '@/utils/newId';
import { useStableCallback } from '@/utils/useStableCallback';

import { notify } from '../overlays/notices';

/** Stores the text, or returns why it is rejected. One visit to a field keeps one `editId`. */
export type Commit = (text: string, editId: string) => string | void;

export interface Draft {
  value: string;
  error?: string;
  onChangeText(text: string): void;
  finish(): void;
}

const PAUSE_MS = 250;
const GLANCE_MS = 1000;
const openDrafts = new Set<() => unknown>();

/** Commits whatever is being typed. On a phone, pressing a button doesn't leave the field. */
export function commitDrafts(): void {
  openDrafts.forEach((finish) => finish());
}

/**
 * Holds what is typed in a field. It is committed on leaving the field, on unmounting, and with
 * `savesWhileTyping` at each pause. Rejected text leaves the value from before the edit.
 */
export function useDraft(
  value: string,
  onCommit: Commit,
  savesWhileTyping: boolean,
  onDone?: () => void,
): Draft {
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const edit = useRef<{ id: string; before: string; text: string; hasSaved?: boolean }>(undefined);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);

  const rejection = useRef<{ reason: string; time: number }>(undefined);

  const save = useStableCallback((): boolean => {
    clearTimeout(pause.current);
    const open = edit.current;
    if (!open) return true;
    const reason = onCommit(open.text, open.id) ?? undefined;
    if (reason && open.hasSaved) onCommit(open.before, open.id);
    open.hasSaved = !reason;
    setError(reason);
    rejection.current = reason ? { reason, time: Date.now() } : undefined;
    return !reason;
  });

  const finish = useStableCallback(() => {
    if (save()) onDone?.();
    edit.current = undefined;
    setTyped(undefined);
  });

  // A field that closes as its text is rejected has no time to show why.
  const leave = useStableCallback(() => {
    save();
    const { reason, time = 0 } = rejection.current ?? {};
    if (reason && Date.now() - time < GLANCE_MS) notify(`Not changed. ${reason}`);
  });

  useEffect(() => {
    openDrafts.add(finish);
    return () => {
      openDrafts.delete(finish);
      leave();
    };
  }, [finish, leave]);

  function onChangeText(text: string): void {
    edit.current = { ...(edit.current ?? { id: newId(), before: value }), text };
    setTyped(text);
    setError(undefined);
    clearTimeout(pause.current);
    if (savesWhileTyping) pause.current = setTimeout(save, PAUSE_MS);
  }

  return { value: typed ?? value, error, onChangeText, finish };
}
