import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CHROME_TEXT_SCALE, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import type { TabRoutes } from '@/constants/routes';

const GLYPHS = { Map: 'map', Board: 'reader', Chat: 'chatbubbles', My: 'person' } as const;

/** Our own, because the default bar clips Korean labels in a browser. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const on = index === state.index;
        const title = descriptors[key]?.options.title ?? name;
        const glyph = GLYPHS[name as keyof TabRoutes];
        return (
          <Tap
            key={key}
            role="tab"
            label={title}
            aria-selected={on}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={on ? glyph : `${glyph}-outline`} size="lg" tone={on ? 'accent' : 'muted'} />
            <Txt variant="micro" tone={on ? 'accent' : 'muted'} maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
              {title}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  tab: { flex: 1, maxWidth: SIZE.column / 4, minHeight: SIZE.row, alignItems: 'center', gap: SPACE.hair },
}));
