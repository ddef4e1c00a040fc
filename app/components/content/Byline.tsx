import type { Authored } from '@waterspot/core/content/authored';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { formatMoment } from '@/utils/words/formatTime';

/** Who wrote an item and when, with the "hidden" label that its author and operators see. */
export function Byline({ item }: { item: Pick<Authored, 'nickname' | 'createdAt' | 'hidden'> }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.byline}>
      <Txt variant="label" tone={item.nickname === null ? 'muted' : 'ink'}>
        {item.nickname ?? t('deletedUser')}
      </Txt>
      <Txt variant="caption" tone="muted">
        {formatMoment(item.createdAt, language)}
      </Txt>
      {item.hidden && <Tag text={t('hidden')} icon="eye-off-outline" tone="danger" />}
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
