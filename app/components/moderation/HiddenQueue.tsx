import { useNavigation } from '@react-navigation/native';
import type { QueueEntry, Verdict } from '@waterspot/core/moderation/queue';
import { REPORTS_TO_HIDE } from '@waterspot/core/moderation/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchQueue, sendVerdict } from '@/api/moderation';
import { Byline } from '@/components/content/Byline';
import { MediaStrip } from '@/components/media/MediaStrip';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { PagedList } from '@/components/ui/PagedList';
import { Tag, Tags } from '@/components/ui/Tag';
import { Txt } from '@/components/ui/Txt';
import { usePaged } from '@/hooks/ui/usePaged';
import { useWrite } from '@/hooks/forms/useWrite';
import { notify } from '@/utils/notify';
import { Answers, Entry } from './Entry';
import { refreshAfter } from './refreshShown';

function Preview({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { targetType, targetId, nickname, title, text, stars, mediaIds } = entry;
  if (targetType === 'user') return <Txt variant="name">{nickname}</Txt>;
  return (
    <>
      {targetType !== 'spot' && <Byline item={{ ...entry, hidden: false }} />}
      {title !== null && <Txt variant="name">{title}</Txt>}
      {stars !== null && <Txt tone="muted">{t('console.stars', { stars })}</Txt>}
      {Boolean(text) && <Txt>{text}</Txt>}
      <MediaStrip ids={mediaIds} />
      {targetType === 'spot' && (
        <Button kind="plain" label={t('edit.openSpot')} onPress={() => navigation.navigate('Spot', { id: targetId })} />
      )}
    </>
  );
}

function WaitingEntry({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation('moderation');
  const [confirming, setConfirming] = useState(false);
  const { run, busy } = useWrite(
    (verdict: Verdict) => refreshAfter(sendVerdict(entry, verdict)),
    () => notify(t('console.saved')),
  );
  const isMember = entry.targetType === 'user';
  const reasons = entry.reasons.map(({ reason, count }) => ({ text: `${t(`reasons.${reason}`)} × ${count}` }));
  const keepMuted = reasons.length > 0 ? { label: t('console.keepMuted'), onPress: () => run('remove') } : undefined;
  const remove = (): void => {
    setConfirming(false);
    run('remove');
  };
  return (
    <Entry>
      <Tag tone="accent" text={isMember ? t('console.muted') : t(`kind.${entry.targetType}`)} />
      <Preview entry={entry} />
      <Tags tags={reasons.length > 0 ? reasons : [{ text: t('console.noReports') }]} />
      <Answers
        busy={busy}
        yes={{ label: t(isMember ? 'console.unmute' : 'console.restore'), onPress: () => run('restore') }}
        no={isMember ? keepMuted : { label: t('console.remove'), onPress: () => setConfirming(true) }}
      />
      {confirming && (
        <Confirm
          danger
          title={t('console.removeTitle')}
          text={t('console.removeText')}
          action={t('console.remove')}
          onConfirm={remove}
          onClose={() => setConfirming(false)}
        />
      )}
    </Entry>
  );
}

export function HiddenQueue(): ReactElement {
  const { t } = useTranslation('moderation');
  const hint = t('console.noQueueHint', { people: REPORTS_TO_HIDE });
  return (
    <PagedList
      read={usePaged(['me', 'console', 'queue'], fetchQueue)}
      row={(entry) => <WaitingEntry entry={entry} />}
      empty={<Blank icon="shield-checkmark-outline" title={t('console.noQueue')} hint={hint} />}
    />
  );
}
