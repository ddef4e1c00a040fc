import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { CORNER, FLOATING, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';

const TALLEST = 320;
/** On a small phone the keyboard leaves less than that. */
const SHARE_OF_WINDOW = 0.4;

interface Props {
  children: ReactNode;
  /** Stays in sight while the rows scroll. */
  footer?: ReactNode;
  /** The rows go back to the top when this changes. */
  topFor?: string;
}

export function SuggestionCard({ children, footer, topFor }: Props): ReactElement {
  const rows = useRef<ScrollView>(null);
  useEffect(() => {
    rows.current?.scrollTo({ y: 0, animated: false });
  }, [topFor]);

  const { t } = useTranslation('search');
  const styles = useStyles();
  const maxHeight = Math.min(TALLEST, useWindowDimensions().height * SHARE_OF_WINDOW);
  return (
    <View role="region" aria-label={t('suggestions')} style={[styles.card, { maxHeight }]}>
      <ScrollView ref={rows} keyboardShouldPersistTaps="always">
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}

export function CardMessage({ title, hint }: { title?: string; hint?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.message}>
      {title ? <Txt variant="strong">{title}</Txt> : null}
      {hint ? (
        <Txt variant="caption" tone="muted">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

export function CardBar({
  text,
  action,
  onPress,
}: {
  text: string;
  action: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Txt variant="caption" tone="muted" aria-live="polite" style={styles.barText}>
        {text}
      </Txt>
      <Button kind="plain" label={action} onPress={onPress} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...FLOATING,
    marginTop: SPACE.xs,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  message: { gap: SPACE.hair, padding: SPACE.lg },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    backgroundColor: palette.sunken,
  },
  barText: { flex: 1 },
}));
