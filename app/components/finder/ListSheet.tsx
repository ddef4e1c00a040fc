import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { CORNER, FLOATING, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { FOLDED_HEIGHT, SHEET_STOPS, type SheetHeights, type SheetStop } from '@/utils/finder/layout';

const FRAMES_TO_GET_MOVING = 4;

// The sheet takes its handle as a component, and would remount one that changed with every render.
const HandleContent = createContext<ReactNode>(null);

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
      <View style={styles.head}>{use(HandleContent)}</View>
    </View>
  );
}

interface Props {
  heights: SheetHeights;
  stop: SheetStop;
  onStop: (stop: SheetStop) => void;
  head: ReactNode;
  children: ReactNode;
}

/** The head drags the sheet and the list scrolls by itself, so its last row can be reached at any height. */
export function ListSheet({ heights, stop, onStop, head, children }: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const folded = stop === 'folded';
  const index = SHEET_STOPS.indexOf(stop);
  const sheet = useRef<BottomSheet>(null);
  // The sheet drops a new index that comes before its last move has left the spot, so it is told again once that has.
  // Until then, whatever it reports is the end of that last move, and no drag.
  const framesToWait = useRef(0);
  useEffect(() => {
    framesToWait.current = FRAMES_TO_GET_MOVING;
    let request = requestAnimationFrame(function count() {
      if (--framesToWait.current > 0) request = requestAnimationFrame(count);
      else sheet.current?.snapToIndex(index);
    });
    return () => cancelAnimationFrame(request);
  }, [index]);

  const handle = (
    <>
      <View style={styles.tabs}>{head}</View>
      <IconButton
        label={t(folded ? 'list.open' : 'list.fold')}
        icon={folded ? 'chevron-up' : 'chevron-down'}
        tone="muted"
        onPress={() => onStop(folded ? 'half' : 'folded')}
      />
    </>
  );
  return (
    <HandleContent value={handle}>
      <BottomSheet
        ref={sheet}
        index={index}
        snapPoints={SHEET_STOPS.map((name) => heights[name])}
        onChange={(reached) => reached >= 0 && framesToWait.current === 0 && onStop(SHEET_STOPS[reached]!)}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        // Without some give, a drag that ends on the top stop settles without a move, and is never reported.
        enableOverDrag
        // Leaves the clipping to the screen, since a browser would scroll the sheet's own container.
        detached={Platform.OS === 'web'}
        handleComponent={Handle}
        backgroundComponent={null}
        style={[styles.sheet, !folded && styles.raised]}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        {children}
      </BottomSheet>
    </HandleContent>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: { ...FLOATING, backgroundColor: palette.surface },
  raised: { borderTopLeftRadius: CORNER.sheet, borderTopRightRadius: CORNER.sheet },
  handle: { height: FOLDED_HEIGHT, justifyContent: 'space-between' },
  grip: {
    width: 40,
    height: SPACE.xs,
    marginTop: SPACE.xs + SPACE.hair,
    alignSelf: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.line,
  },
  head: { flexDirection: 'row', paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  tabs: { flex: 1 },
}));
