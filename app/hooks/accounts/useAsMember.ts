import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { restoreSession, useSession } from '@/stores/session';

/** iOS cannot present a sheet while the Sign In modal is still sliding away. */
const CLOSING_MS = Platform.OS === 'ios' ? 500 : 0;

let waiting: (() => void) | null = null;

/** Runs a member's action at once. For a guest it opens Sign In, and runs the action if they sign in. */
export function useAsMember(): (action: () => void) => void {
  const navigation = useNavigation();
  const attempt = (action: () => void): void => {
    if (useSession.getState().member !== null) return action();
    waiting = action;
    navigation.navigate('SignIn');
  };
  return (action) => {
    const { restored, member } = useSession.getState();
    if (restored || member !== null) attempt(action);
    else void restoreSession().then(() => attempt(action));
  };
}

/** For the Sign In screen: when it closes, the action that opened it goes on or is dropped. */
export function useWaitingAction(): void {
  useEffect(
    () => () => {
      if (waiting !== null && useSession.getState().member !== null) setTimeout(waiting, CLOSING_MS);
      waiting = null;
    },
    [],
  );
}
