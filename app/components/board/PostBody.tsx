import { useNavigation } from '@react-navigation/native';
import type { Post } from '@waterspot/core/board/replies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Byline } from '@/components/content/Byline';
import { MediaStrip } from '@/components/media/MediaStrip';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Band } from '@/components/ui/Page';
import { Tags, type TagLook } from '@/components/ui/Tag';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { shownName } from '@/utils/words/spotWords';
import { LikeButton } from './LikeButton';

/** Everything on a post's page above its comments. */
export function PostBody({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const language = useLanguage();
  const { spotId, spotName } = post;
  const tags: TagLook[] = [{ text: t(`category.${post.category}`), tone: 'accent' }];
  if (post.editedAt !== null) tags.push({ text: t('edited') });
  return (
    <>
      <View style={styles.post}>
        {post.hidden && <Notice tone="danger" icon="eye-off-outline" text={t('hiddenNote')} />}
        <View style={styles.head}>
          <Tags tags={tags} />
          <Txt variant="title" role="heading" selectable>
            {post.title}
          </Txt>
          <Byline item={post} />
        </View>
        <Txt variant="input" selectable>
          {post.body}
        </Txt>
        {post.mediaIds.length > 0 && <MediaStrip ids={post.mediaIds} />}
        {spotId !== null && spotName !== null && (
          <Button
            kind="secondary"
            icon="location-outline"
            label={shownName({ name: spotName }, language)}
            onPress={() => navigation.navigate('Spot', { id: spotId })}
            style={styles.spot}
          />
        )}
        <LikeButton entry={post} />
      </View>
      <Band />
      <Txt variant="name" role="heading" style={styles.comments}>
        {t('commentCount', { number: post.commentCount })}
      </Txt>
    </>
  );
}

const styles = StyleSheet.create({
  post: { gap: SPACE.md, padding: SPACE.lg, paddingBottom: SPACE.sm },
  head: { gap: SPACE.xs },
  spot: { alignSelf: 'flex-start', maxWidth: '100%' },
  comments: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
