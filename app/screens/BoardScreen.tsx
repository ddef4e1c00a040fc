import { POST_CATEGORIES } from '@waterspot/core/board/inputs';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PostList } from '@/components/board/PostList';
import { SpotSlot } from '@/components/board/SpotSlot';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { SPACE } from '@/constants/tokens';
import { useOpenComposer } from '@/hooks/board/useOpenComposer';
import type { TabProps } from '@/constants/routes';

const TABS = ['all', ...POST_CATEGORIES] as const;

function WriteButton({ spotId }: { spotId: string | undefined }): ReactElement {
  const { t } = useTranslation('board');
  const compose = useOpenComposer(spotId);
  return <IconButton label={t('write')} icon="create-outline" tone="accent" onPress={compose} style={styles.write} />;
}

export function BoardScreen({ route, navigation }: TabProps<'Board'>): ReactElement {
  const { t } = useTranslation('board');
  const [shown, setShown] = useState<(typeof TABS)[number]>('all');
  const spotId = route.params?.spotId;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <WriteButton spotId={spotId} /> });
  }, [navigation, spotId]);

  return (
    <Page scroll={false}>
      <Segments
        segments={TABS.map((value) => ({ value, label: t(`category.${value}`) }))}
        value={shown}
        onChange={setShown}
      />
      <View style={styles.filter}>
        <SpotSlot
          spotId={spotId ?? null}
          onChange={(chosen) => navigation.setParams({ spotId: chosen ?? undefined })}
          chooseLabel={t('filterBySpot')}
          clearLabel={t('clearFilter')}
        />
      </View>
      {/* The key starts each list at its top. */}
      <PostList key={`${shown}/${spotId}`} filter={{ category: shown === 'all' ? undefined : shown, spotId }} />
    </Page>
  );
}

const styles = StyleSheet.create({
  write: { marginRight: SPACE.sm },
  filter: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
