import type { Spot } from '@waterspot/core/spots/spot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { sendBadge } from '@/api/moderation';
import { SpotChooser } from '@/components/spots/SpotChooser';
import { SpotCard } from '@/components/spots/SpotCard';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useWrite } from '@/hooks/forms/useWrite';
import { syncCatalogue, useSpot } from '@/catalogue/store';
import { notify } from '@/utils/notify';

async function toggleBadge({ id, verified }: Spot): Promise<void> {
  await sendBadge(id, !verified);
  await syncCatalogue();
}

export function BadgeTool(): ReactElement {
  const { t } = useTranslation('moderation');
  const [choosing, setChoosing] = useState(false);
  const [spotId, setSpotId] = useState<string | null>(null);
  const spot = useSpot(spotId);
  const { run, busy } = useWrite(toggleBadge, () => notify(t('console.saved')));
  const pick = ({ id }: Spot): void => {
    setSpotId(id);
    setChoosing(false);
  };
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tool}>
      <Txt tone="muted">{t('console.badgeHint')}</Txt>
      <Button kind="secondary" icon="search" label={t('console.findSpot')} onPress={() => setChoosing(true)} />
      {spot && (
        <>
          <SpotCard spot={spot} origin={null} />
          <Button
            label={t(spot.verified ? 'console.takeBadge' : 'console.giveBadge')}
            busy={busy}
            onPress={() => run(spot)}
          />
        </>
      )}
      {choosing && <SpotChooser onPick={pick} onClose={() => setChoosing(false)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ tool: { gap: SPACE.md, padding: SPACE.lg } });
