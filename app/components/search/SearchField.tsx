import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { SEARCH_LIMITS } from '@waterspot/core/spots/query';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { textCap } from '@/components/ui/textCap';
import { CHROME_TEXT_SCALE, CORNER, FLOATING, SIZE, SPACE, TEXT_STYLES } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/hooks/ui/usePalette';

interface Props {
  text: string;
  onTextChange: (text: string) => void;
  onClear: () => void;
  open: boolean;
  onOpenChange: (open: boolean) => void;
  onSubmit: () => void;
  trailing: ReactNode;
}

export function SearchField({
  text,
  onTextChange,
  onClear,
  open,
  onOpenChange,
  onSubmit,
  trailing,
}: Props): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const palette = usePalette();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (!open) input.current?.blur();
  }, [open]);

  useEffect(() => {
    if (!open || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onOpenChange(false);
      return true;
    });
    return () => back.remove();
  }, [open, onOpenChange]);

  return (
    <View style={[styles.field, open && styles.active]}>
      {open ? (
        <IconButton label={t('close')} icon="chevron-back" onPress={() => onOpenChange(false)} />
      ) : (
        <View style={styles.glyph}>
          <Icon name="search" tone="muted" />
        </View>
      )}
      <TextInput
        ref={input}
        aria-label={t('field')}
        placeholder={t('placeholder')}
        placeholderTextColor={palette.muted}
        value={text}
        onChangeText={(typed) => {
          onTextChange(typed);
          onOpenChange(true);
        }}
        onFocus={() => onOpenChange(true)}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onOpenChange(false)}
        onSubmitEditing={onSubmit}
        submitBehavior="submit"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={SEARCH_LIMITS.queryMax}
        maxFontSizeMultiplier={CHROME_TEXT_SCALE}
        {...textCap({ maxFontSizeMultiplier: CHROME_TEXT_SCALE })}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          label={t('clear')}
          icon="close-circle"
          tone="muted"
          onPress={() => {
            onClear();
            if (open) input.current?.focus();
          }}
        />
      )}
      {/* While typing, the text needs the width. */}
      {!open && trailing}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    ...FLOATING,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.field,
    paddingRight: SPACE.xs,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  // The field's border shows the focus, in place of a browser's ring around the text.
  active: { borderColor: palette.accent },
  glyph: { width: SIZE.target, alignItems: 'center' },
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    padding: 0,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
