import { useNavigation } from '@react-navigation/native';
import { namesIn, type FactChanges } from '@waterspot/core/edits/changes';
import type { EditRequest } from '@waterspot/core/edits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { factLabel, factText } from './factWords';

/** A request's spot, each field from its old value to its new one, and the reason. */
export function EditSummary({
  edit,
  changedSince = {},
}: {
  edit: EditRequest;
  changedSince?: FactChanges;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <>
      <Tap
        label={`${edit.spotName}, ${t('edit.openSpot')}`}
        onPress={() => navigation.navigate('Spot', { id: edit.spotId })}
        style={styles.spot}
      >
        <Txt variant="name" style={styles.name}>
          {edit.spotName}
        </Txt>
        <Icon name="chevron-forward" size="sm" tone="muted" />
      </Tap>
      <View style={styles.diff}>
        {namesIn(edit.changes).map((name) => (
          <View key={name}>
            <Txt variant="caption" tone="muted">
              {factLabel(name)}
            </Txt>
            <Txt tone="muted">
              {factText(edit.before, name)} → <Txt variant="strong">{factText(edit.changes, name)}</Txt>
            </Txt>
            {name in changedSince && (
              <Txt variant="label" tone="accent">
                {t('edit.nowHolds', { value: factText(changedSince, name) })}
              </Txt>
            )}
          </View>
        ))}
      </View>
      <Txt>{edit.reason}</Txt>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  spot: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flex: 1 },
  diff: { gap: SPACE.sm, padding: SPACE.md, borderRadius: CORNER.md, backgroundColor: palette.sunken },
}));
