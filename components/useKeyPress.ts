import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useQuestion } from './overlays/questions';

/** Hardware keys, while the screen is in front. React Native reports them only in a browser. */
export function useKeyPress(onKey: (event: KeyboardEvent, isTyping: boolean) => void): void {
  const isFocused = useIsFocused();
  const handle = useEffectEvent((event: KeyboardEvent) => {
    const { question } = useQuestion.getState();
    if (!question)
      return onKey(
        event,
        event.target instanceof Element && event.target.matches('input, textarea'),
      );
    if (event.key !== 'Escape') return;
    event.stopImmediatePropagation();
    question.answer();
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return undefined;
    const listener = (event: KeyboardEvent): void => handle(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isFocused]);
}

/** Escape, or Android's back button, closes what lies over the screen and not the screen itself. */
export function useDismissKeys(onDismiss: () => void): void {
  const isFocused = useIsFocused();
  const dismiss = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useKeyPress(({ key }) => key === 'Escape' && onDismiss());
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => dismiss());
    return () => subscription.remove();
  }, [isFocused]);
}
