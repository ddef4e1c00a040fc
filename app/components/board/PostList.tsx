import type { PostFilter } from '@waterspot/core/board/inputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Blank } from '@/components/ui/Blank';
import { PagedList } from '@/components/ui/PagedList';
import { SPACE } from '@/constants/tokens';
import { usePosts } from '@/hooks/board/useBoard';
import { useOpenComposer } from '@/hooks/board/useOpenComposer';
import { PostCard } from './PostCard';

export function PostList({ filter, inline }: { filter: PostFilter; inline?: boolean }): ReactElement {
  const { t } = useTranslation('board');
  const compose = useOpenComposer(filter.spotId);
  const tagged = filter.spotId !== undefined;
  const empty = (
    <Blank
      icon="reader-outline"
      title={t(filter.mine ? 'emptyMine' : tagged && !filter.category ? 'emptyTagged' : 'empty')}
      hint={t('emptyHint')}
      action={{ label: t(tagged ? 'writeAboutSpot' : 'writeFirst'), onPress: compose }}
    />
  );
  return (
    <PagedList
      read={usePosts(filter)}
      row={(post) => <PostCard post={post} />}
      header={<View style={styles.gap} />}
      empty={empty}
      inline={inline}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: SPACE.sm } });
