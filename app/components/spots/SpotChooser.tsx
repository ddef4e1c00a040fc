import type { Spot } from '@waterspot/core/spots/spot';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Input } from '@/components/forms/Input';
import { ReadingNotes } from '@/components/search/ReadingNotes';
import { BottomModal } from '@/components/ui/BottomModal';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { SIZE, SPACE } from '@/constants/tokens';
import { useCataloguePolling } from '@/catalogue/useCataloguePolling';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useCatalogue } from '@/catalogue/store';
import { searchOf } from '@/utils/search/searchOf';
import { shownName, townText } from '@/utils/words/spotWords';

interface Props {
  /** The chooser stays open until it is unmounted. */
  onPick: (spot: Spot) => void;
  onClose: () => void;
}

/** Finds one spot in the saved catalogue, whatever the map's filter, and so also without a signal. */
export function SpotChooser({ onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation(['board', 'common']);
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const spots = useCatalogue((state) => state.spots);
  const status = useCatalogue((state) => state.status);
  const { hits, reading } = useMemo(() => searchOf(spots).find(query), [spots, query]);
  // A link can open the app on a screen other than the map, which is what otherwise loads the catalogue.
  useCataloguePolling(true);

  const whyEmpty = (): string => {
    if (query.trim() === '') return t('chooser.hint');
    if (status === 'ready') return t('chooser.none');
    return t(status === 'failed' ? 'chooser.notSaved' : 'common:loading');
  };
  return (
    <BottomModal title={t('chooser.title')} padded={false} onClose={onClose}>
      <Input
        label={t('chooser.field')}
        placeholder={t('chooser.field')}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        style={styles.inset}
      />
      <View style={styles.results}>
        <ReadingNotes reading={reading} />
        {hits.map(({ spot }) => (
          <Row
            key={spot.id}
            icon={spot.type}
            label={shownName(spot, language)}
            hint={spot.address ?? townText(spot, language)}
            onPress={() => onPick(spot)}
          />
        ))}
        {hits.length === 0 && (
          <Txt tone="muted" style={styles.inset}>
            {whyEmpty()}
          </Txt>
        )}
      </View>
    </BottomModal>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACE.lg, marginVertical: SPACE.sm },
  // Keeps the field from jumping as the first matches come and go.
  results: { minHeight: 4 * SIZE.row },
});
