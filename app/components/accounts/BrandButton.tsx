import Ionicons from '@expo/vector-icons/Ionicons';
import type { Provider } from '@waterspot/core/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { BRAND_COLOURS } from '@/constants/brands';
import { CORNER, GLYPH, SIZE, SPACE } from '@/constants/tokens';
import { useScheme } from '@/hooks/ui/usePalette';

const MARKS = { apple: 'logo-apple', google: 'logo-google', kakao: 'chatbubble' } as const;

interface Props {
  provider: Provider;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function BrandButton({ provider, busy, disabled, onPress }: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const { fill, ink, edge } = BRAND_COLOURS[useScheme()][provider];
  const label = t(`signInWith.${provider}`);
  return (
    <Tap
      label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.brand, { backgroundColor: fill, borderColor: edge }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Ionicons aria-hidden name={MARKS[provider]} size={GLYPH.md} color={ink} />
      )}
      <Txt variant="name" style={[styles.words, { color: ink }]}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.row,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER.lg,
  },
  words: { flexShrink: 1 },
});
