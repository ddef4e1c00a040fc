import type { Post, PostComment } from '@waterspot/core/board/replies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sendLike } from '@/api/board';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useAsMember } from '@/hooks/accounts/useAsMember';
import { refreshPost } from '@/hooks/board/useBoard';
import { useWrite } from '@/hooks/forms/useWrite';

export function LikeButton({ entry }: { entry: Post | PostComment }): ReactElement {
  const { t } = useTranslation('board');
  const asMember = useAsMember();
  const isComment = 'postId' in entry;
  const { run, busy } = useWrite(async (liked: boolean) => {
    await sendLike({ targetType: isComment ? 'comment' : 'post', targetId: entry.id }, liked);
    await refreshPost(isComment ? entry.postId : entry.id);
  });

  const text = t(entry.liked ? 'unlike' : 'like', { number: entry.likeCount });
  const tone = entry.liked || busy ? 'accent' : 'muted';
  return (
    <Tap label={text} aria-busy={busy} onPress={() => asMember(() => run(!entry.liked))} style={styles.like}>
      <Icon name={entry.liked ? 'heart' : 'heart-outline'} tone={tone} />
      <Txt variant="chip" tone={tone}>
        {text}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  like: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: SPACE.xs },
});
