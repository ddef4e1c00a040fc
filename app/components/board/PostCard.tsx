import { useNavigation } from '@react-navigation/native';
import type { Post } from '@waterspot/core/board/replies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Byline } from '@/components/content/Byline';
import { MediaThumb } from '@/components/media/MediaThumb';
import { Tags, type TagLook } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SIZE, SPACE } from '@/constants/tokens';
import { keepPost } from '@/hooks/board/useBoard';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { themedStyles } from '@/hooks/ui/usePalette';
import { formatMoment } from '@/utils/words/formatTime';
import { shownName } from '@/utils/words/spotWords';

/** More than two lines can hold, and short enough for a screen reader to say. */
const EXCERPT_LENGTH = 160;

export function PostCard({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation(['board', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const language = useLanguage();

  const tags: TagLook[] = [{ text: t(`category.${post.category}`), tone: 'accent' }];
  if (post.spotName !== null)
    tags.push({ text: shownName({ name: post.spotName }, language), icon: 'location-outline' });
  const excerpt = [...post.body.replace(/\s+/g, ' ')].slice(0, EXCERPT_LENGTH).join('');
  const counts = `${t('likeCount', { number: post.likeCount })} · ${t('commentCount', { number: post.commentCount })}`;
  const spoken = [
    ...tags.map((tag) => tag.text),
    post.title,
    excerpt,
    post.nickname ?? t('common:deletedUser'),
    formatMoment(post.createdAt, language),
    post.hidden && t('common:hidden'),
    counts,
  ];
  const [pictureId] = post.mediaIds;

  const open = (): void => {
    keepPost(post);
    navigation.navigate('Post', { id: post.id });
  };
  return (
    <Tap label={spoken.filter(Boolean).join(', ')} onPress={open} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Tags tags={tags} />
          <Txt variant="name">{post.title}</Txt>
          <Txt tone="muted" numberOfLines={2}>
            {excerpt}
          </Txt>
        </View>
        {pictureId !== undefined && (
          <View style={styles.picture}>
            <MediaThumb id={pictureId} />
          </View>
        )}
      </View>
      <View style={styles.foot}>
        <Byline item={post} />
        <Txt variant="caption" tone="muted">
          {counts}
        </Txt>
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.xs,
    padding: SPACE.md,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.line,
  },
  top: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1, gap: SPACE.xs },
  picture: { width: SIZE.picture, height: SIZE.picture, overflow: 'hidden', borderRadius: CORNER.sm },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
}));
