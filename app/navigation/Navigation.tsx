import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertBanners } from '@/components/alerts/AlertBanners';
import { BackgroundSends } from '@/components/forms/BackgroundSends';
import { PALETTES } from '@/constants/tokens';
import { useScheme } from '@/hooks/ui/usePalette';
import { useSessionUpkeep } from '@/hooks/accounts/useSessionUpkeep';
import { RootStack } from './RootStack';
import type { StackRoutes } from '@/constants/routes';

const config: LinkingOptions<StackRoutes>['config'] = {
  // A shared link opens over the map, so that going back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Map: '', Board: 'board', Chat: 'chat', My: 'my' } },
    Spot: 'spot/:id',
    Post: 'post/:id',
    Sos: 'sos',
  },
};

function themeOf(scheme: 'light' | 'dark'): Theme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { accent, ground, surface, ink, line } = PALETTES[scheme];
  return {
    ...base,
    colors: { ...base.colors, primary: accent, background: ground, card: surface, text: ink, border: line },
  };
}

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  useSessionUpkeep();
  return (
    <NavigationContainer
      theme={themeOf(useScheme())}
      linking={{ prefixes: [createURL('/')], config }}
      documentTitle={{ formatter: (options) => [options?.title, t('appName')].filter(Boolean).join(' · ') }}
    >
      <RootStack />
      <AlertBanners />
      <BackgroundSends />
    </NavigationContainer>
  );
}
