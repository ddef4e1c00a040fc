import type { PostComment } from '@waterspot/core/board/replies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { withdrawComment } from '@/api/board';
import { Byline } from '@/components/content/Byline';
import { ItemMenu } from '@/components/moderation/ItemMenu';
import { Tag } from '@/components/ui/Tag';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { refreshPost } from '@/hooks/board/useBoard';
import { themedStyles } from '@/hooks/ui/usePalette';
import { dropFormDraft } from '@/stores/formDrafts';
import { LikeButton } from './LikeButton';

export function CommentRow({ comment, onEdit }: { comment: PostComment; onEdit: () => void }): ReactElement {
  const { t } = useTranslation('board');
  const styles = useStyles();
  const remove = async (): Promise<void> => {
    await withdrawComment(comment.id);
    dropFormDraft(`comment/edit/${comment.id}`);
    void refreshPost(comment.postId);
  };
  return (
    <View role="article" style={styles.row}>
      <View style={styles.words}>
        {comment.best && <Tag text={t('comments.best')} icon="trophy" tone="accent" />}
        <Byline item={comment} />
        <Txt selectable>{comment.body}</Txt>
        <LikeButton entry={comment} />
      </View>
      <ItemMenu
        target={{ type: 'comment', id: comment.id }}
        authorId={comment.authorId}
        nickname={comment.nickname}
        onEdit={onEdit}
        onDelete={remove}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  words: { flex: 1, gap: SPACE.xs, paddingTop: SPACE.md },
}));
