import { formatPosition, isInKorea, type Position } from '@waterspot/core/geo/position';
import { readCoordinates } from '@waterspot/core/search/coordinates';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { canDrawMap } from '@/components/map/canDrawMap';
import { Button } from '@/components/ui/Button';
import { Measured } from '@/components/ui/Measured';
import { Txt } from '@/components/ui/Txt';
import { CORNER } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { themedStyles } from '@/hooks/ui/usePalette';
import { findPosition, usePosition } from '@/stores/position';
import { townText } from '@/utils/words/spotWords';
import type { FactsControl } from './factsForm';
import { PinMap } from './PinMap';

const MAP_HEIGHT = 240;

/** The spot's position. The user's own is only offered, and enters the form once they confirm it: it may be their home. */
export function PinField({ control }: { control: FactsControl }): ReactElement {
  const { t } = useTranslation('spotForm');
  const styles = useStyles();
  const language = useLanguage();
  const { field: lat, fieldState: latState } = useController({ control, name: 'lat' });
  const { field: lng, fieldState: lngState } = useController({ control, name: 'lng' });
  const fix = usePosition((state) => state.fix);
  /** Null unless the coordinates box was the last thing to set the pin. */
  const [typed, setTyped] = useState<string | null>(null);

  const pin = Number.isFinite(lat.value) && Number.isFinite(lng.value) ? { lat: lat.value, lng: lng.value } : null;
  const offered = pin === null && !typed && fix && isInKorea(fix) ? { lat: fix.lat, lng: fix.lng } : null;
  const [openedWithoutPin] = useState(pin === null);
  useEffect(() => {
    if (openedWithoutPin) void findPosition({ ask: false });
  }, [openedWithoutPin]);

  const place = (position: Position | null, text: string | null = null): void => {
    setTyped(text);
    lat.onChange(position?.lat ?? null);
    lng.onChange(position?.lng ?? null);
  };

  const abroad = pin !== null && !isInKorea(pin);
  // Of a pin that is there, only its being abroad can be wrong.
  const invalid = pin === null ? latState.invalid || lngState.invalid : abroad;
  const fault = abroad ? 'pin.abroad' : offered ? 'pin.unconfirmed' : 'pin.missing';
  const guidance = (): string => {
    if (offered) return t('pin.suggested');
    if (!canDrawMap()) return t('pin.noMap');
    return pin ? t('pin.placed', { town: townText(pin, language) }) : t('pin.byHand');
  };

  return (
    <Field label={t('pin.label')} error={invalid ? t(fault) : undefined}>
      {canDrawMap() && (
        <Measured style={styles.map}>
          {(size) => (
            <PinMap size={size} pin={pin ?? offered} follow={pin === null || typed !== null} onPlace={place} />
          )}
        </Measured>
      )}
      <Txt variant="caption" tone="muted">
        {guidance()}
      </Txt>
      {offered && <Button kind="secondary" icon="checkmark" label={t('pin.confirm')} onPress={() => place(offered)} />}
      <Field label={t('pin.coordinates')}>
        <Input
          label={t('pin.coordinates')}
          placeholder={t('pin.example')}
          autoCorrect={false}
          autoCapitalize="none"
          invalid={invalid && !offered}
          value={typed ?? (pin ? formatPosition(pin) : '')}
          onChangeText={(text) => place(readCoordinates(text), text)}
        />
      </Field>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  map: { height: MAP_HEIGHT, overflow: 'hidden', borderRadius: CORNER.md, backgroundColor: palette.sunken },
}));
