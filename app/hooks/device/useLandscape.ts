import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Holds the screen in landscape on request, which works even when the phone's rotation is locked. */
export function useLandscape(): { held: boolean; toggle: () => void } | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState(false);
  useEffect(() => navigation.setOptions({ orientation: held ? 'landscape' : 'all' }), [navigation, held]);
  return { held, toggle: () => setHeld(!held) };
}
