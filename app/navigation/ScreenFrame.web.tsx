import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { CrashGuard } from './CrashGuard';

// The library's own back button is 30 wide in a browser.
function BackButton(): ReactElement {
  const { t } = useTranslation();
  return <IconButton label={t('back')} icon="chevron-back" onPress={useNavigation().goBack} />;
}

/**
 * In a browser the stack takes a covered screen out of the layout, and a map or list that measures 0 loses its place.
 * Under a "transparent" screen it stays laid out, and `ScreenFrame` hides it instead.
 */
export const PLATFORM_STACK_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  headerLeft: () => <BackButton />,
};

export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const frame = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    if (focused) return;
    const screen = frame.current?.closest<HTMLElement>('[aria-hidden="true"]');
    if (!screen) return;
    screen.style.visibility = 'hidden';
    return () => void screen.style.removeProperty('visibility');
  }, [focused]);
  return (
    <div ref={frame} style={{ display: 'contents' }}>
      <CrashGuard>{children}</CrashGuard>
    </div>
  );
}
