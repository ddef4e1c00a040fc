import { HeaderHeightContext } from '@react-navigation/elements';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { useToastsAbove } from '@/stores/toast';

interface Props {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** Turn off when the child is a list that scrolls by itself. */
  scroll?: boolean;
  /** Turn off when sections run from edge to edge. */
  padded?: boolean;
}

function Footer({ aboveTabs, children }: { aboveTabs: boolean; children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  useToastsAbove(height + (aboveTabs ? SIZE.row : 0));
  return (
    <View style={useStyles().footer} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

/** The body of a screen: a centred column that scrolls and stays clear of the keyboard and the home bar. */
export function Page({ children, footer, scroll = true, padded = true }: Props): ReactElement {
  const styles = useStyles();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  // The offset is how far down the window the page starts. In an iPhone's sheet, that is more than its header.
  const [height, setHeight] = useState<number | null>(null);
  const windowHeight = useWindowDimensions().height;
  const measured = Platform.OS === 'ios' && !aboveTabs;
  return (
    <KeyboardAvoidingView
      style={styles.page}
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      keyboardVerticalOffset={height === null ? headerHeight : windowHeight - height}
      onLayout={measured ? ({ nativeEvent }) => setHeight(nativeEvent.layout.height) : undefined}
    >
      <View style={[styles.column, { paddingBottom: aboveTabs ? 0 : bottom }]}>
        {scroll ? (
          <ScrollView
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, padded && styles.padded]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <Footer aboveTabs={aboveTabs}>{footer}</Footer>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The grey band between two sections of a page. */
export function Band(): ReactElement {
  return <View style={useStyles().band} />;
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.ground },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center', backgroundColor: palette.surface },
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  padded: { padding: SPACE.lg, gap: SPACE.lg },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  band: { height: SPACE.sm, backgroundColor: palette.sunken },
}));
