import { useNavigation } from '@react-navigation/native';
import type { FactChanges } from '@waterspot/core/edits/changes';
import type { EditRequest } from '@waterspot/core/edits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSpot } from '@/catalogue/store';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { shownName } from '@/utils/words/spotWords';
import { ChangeList } from './ChangeList';
import { changeLines } from './factWords';

/** A request's spot, each field from its old value to its new one, and the reason. */
export function EditSummary({ edit, changedSince }: { edit: EditRequest; changedSince?: FactChanges }): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const name = shownName({ name: edit.spotName }, useLanguage());
  // A request names only the coordinates that it changes.
  const before = { ...useSpot(edit.spotId), ...edit.before };
  return (
    <>
      <Tap
        label={`${name}, ${t('edit.openSpot')}`}
        onPress={() => navigation.navigate('Spot', { id: edit.spotId })}
        style={styles.spot}
      >
        <Txt variant="name" style={styles.name}>
          {name}
        </Txt>
        <Icon name="chevron-forward" size="sm" tone="muted" />
      </Tap>
      <ChangeList lines={changeLines(before, edit.changes)} changedSince={changedSince} />
      {edit.reason !== '' && <Txt>{edit.reason}</Txt>}
    </>
  );
}

const styles = StyleSheet.create({
  spot: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flex: 1 },
});
