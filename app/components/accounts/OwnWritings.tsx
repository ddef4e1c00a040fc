import { useNavigation } from '@react-navigation/native';
import type { Writing, WritingType } from '@waterspot/core/content/writings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { withdrawComment } from '@/api/board';
import { fetchWritings } from '@/api/ownItems';
import { deleteReview } from '@/api/reviews';
import { Byline } from '@/components/content/Byline';
import { MediaStrip } from '@/components/media/MediaStrip';
import { Entry } from '@/components/moderation/Entry';
import { ItemMenu } from '@/components/moderation/ItemMenu';
import { refreshAfter } from '@/components/moderation/refreshShown';
import { Stars } from '@/components/reviews/Stars';
import { Blank } from '@/components/ui/Blank';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { usePaged } from '@/hooks/ui/usePaged';
import { dropFormDraft } from '@/stores/formDrafts';
import { shownName } from '@/utils/words/spotWords';

const KINDS = {
  review: { icon: 'star-outline', screen: 'Spot', erase: deleteReview },
  comment: { icon: 'chatbubble-outline', screen: 'Post', erase: withdrawComment },
} as const;

function WritingEntry({ type, writing }: { type: WritingType; writing: Writing }): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { screen, erase } = KINDS[type];
  const { id, authorId, place, stars, text, mediaIds } = writing;
  const language = useLanguage();
  const title = place && (type === 'review' ? shownName(place, language) : place.name);
  const remove = async (): Promise<void> => {
    await refreshAfter(erase(id));
    dropFormDraft(type === 'review' ? `review/${place?.id}` : `comment/edit/${id}`);
  };
  return (
    <Entry>
      <View style={styles.head}>
        {place && title ? (
          <Tap label={title} onPress={() => navigation.navigate(screen, { id: place.id })} style={styles.place}>
            <Txt variant="name" tone="accent">
              {title}
            </Txt>
          </Tap>
        ) : (
          <Txt tone="muted" style={styles.place}>
            {t(`writings.${type}.unseen`)}
          </Txt>
        )}
        <ItemMenu target={{ type, id }} authorId={authorId} onDelete={remove} />
      </View>
      {stars !== null && <Stars stars={stars} />}
      {text !== '' && <Txt>{text}</Txt>}
      <MediaStrip ids={mediaIds} />
      <Byline item={writing} />
    </Entry>
  );
}

/** The member's own reviews or comments, each with the way to its page and to deleting it. */
export function OwnWritings({ type }: { type: WritingType }): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <Page scroll={false}>
      <PagedList
        read={usePaged(['me', 'writings', type], (cursor) => fetchWritings(type, cursor))}
        row={(writing) => <WritingEntry type={type} writing={writing} />}
        empty={
          <Blank icon={KINDS[type].icon} title={t(`writings.${type}.none`)} hint={t(`writings.${type}.noneHint`)} />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1 },
});
