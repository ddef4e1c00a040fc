import { useNavigation } from '@react-navigation/native';
import { roomName, type RoomId } from '@waterspot/core/chat/rooms';
import type { QueueEntry, Version } from '@waterspot/core/moderation/queue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Byline } from '@/components/content/Byline';
import { MediaStrip } from '@/components/media/MediaStrip';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { themedStyles } from '@/hooks/ui/usePalette';
import { formatMoment } from '@/utils/words/formatTime';

function Said({ version, caption, titled }: { version: Version; caption?: string; titled: boolean }): ReactElement {
  const { t } = useTranslation('moderation');
  const language = useLanguage();
  const { title, text, stars, mediaIds, messages } = version;
  return (
    <View style={useStyles().said}>
      {caption !== undefined && (
        <Txt variant="label" tone="muted">
          {caption}
        </Txt>
      )}
      {titled && title !== null && <Txt variant="name">{title}</Txt>}
      {stars !== null && <Txt tone="muted">{t('console.stars', { stars })}</Txt>}
      {Boolean(text) && <Txt>{text}</Txt>}
      <MediaStrip ids={mediaIds} />
      {messages.map((message) => (
        <View key={message.id}>
          <Txt variant="caption" tone="muted">
            {roomName(message.roomId as RoomId, language)} · {formatMoment(message.createdAt, language)}
          </Txt>
          <Txt>{message.text}</Txt>
          {message.mediaId !== null && <MediaStrip ids={[message.mediaId]} />}
        </View>
      ))}
    </View>
  );
}

/** Who wrote a queue's entry, where it is, what it said when it was reported, and what it says now. */
export function ReportedContent({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation('moderation');
  const language = useLanguage();
  const navigation = useNavigation();
  const { targetType, targetId, place, reportedAs } = entry;
  const page = place ?? { type: targetType, id: targetId };
  const isMember = targetType === 'user';
  // A review's title is its spot's name, which its place gives already.
  const titled = targetType !== 'review';
  const memberCaption = t(entry.messages.length > 0 ? 'console.latestMessages' : 'console.noMessages');
  const nowCaption = reportedAs.length > 0 ? t('console.now') : undefined;
  return (
    <>
      {isMember && <Txt variant="name">{entry.nickname}</Txt>}
      {!isMember && entry.hasAuthor && <Byline item={{ ...entry, hidden: false }} />}
      {place && (
        <Txt variant="caption" tone="muted">
          {t(`console.in.${place.type}`, { name: place.name ?? roomName(place.id as RoomId, language) })}
        </Txt>
      )}
      {reportedAs.map((version, index) => (
        <Said key={index} version={version} caption={t('console.asReported')} titled={titled} />
      ))}
      <Said version={entry} caption={isMember ? memberCaption : nowCaption} titled={titled} />
      {(page.type === 'post' || page.type === 'spot') && (
        <Button
          kind="plain"
          label={t(page.type === 'post' ? 'console.openPost' : 'edit.openSpot')}
          onPress={() => navigation.navigate(page.type === 'post' ? 'Post' : 'Spot', { id: page.id })}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  said: { gap: SPACE.xs, paddingLeft: SPACE.md, borderLeftWidth: 2, borderColor: palette.line },
}));
