import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftState } from '@/hooks/forms/useDraftForm';
import { useLanguage } from '@/hooks/ui/useLanguage';
import type { RunningSend } from '@/stores/sends';
import { failureText } from '@/utils/words/failureText';
import { formatMoment } from '@/utils/words/formatTime';
import { FormNote } from './FormNote';
import { progressText } from './sendWords';

export function ProgressNote({ send }: { send: RunningSend }): ReactElement {
  const { t } = useTranslation('sending');
  const stop = send.uploaded === null ? undefined : { label: t('stop'), onPress: send.stop };
  return <FormNote text={progressText(send)} action={stop} />;
}

export function RestoredNote({ savedAt, discard }: { savedAt?: number; discard: () => void }): ReactElement {
  const { t } = useTranslation('sending');
  const language = useLanguage();
  const text = savedAt === undefined ? t('restored') : t('restoredFrom', { time: formatMoment(savedAt, language) });
  return <FormNote tone="ink" text={text} action={{ label: t('discard'), onPress: discard }} />;
}

/** Where a draft stands: on its way, failed, partly arrived or restored. */
export function DraftNote({ draft }: { draft: DraftState }): ReactElement | null {
  const { t } = useTranslation(['sending', 'common']);
  const { running, failure, inDoubt, kept, arrived, restored, discard } = draft;
  const discarding = { label: t('discard'), onPress: discard };
  if (running) return <ProgressNote send={running} />;
  if (failure) {
    const sentences = [failureText(failure), inDoubt && t('mayHaveArrived'), kept && t('common:form.draftKept')];
    return (
      <FormNote
        tone="danger"
        text={sentences.filter(Boolean).join(' ')}
        action={restored || arrived ? discarding : undefined}
      />
    );
  }
  if (arrived) return <FormNote tone="ink" text={t('changesWaiting')} action={discarding} />;
  return restored && <RestoredNote savedAt={restored.savedAt} discard={discard} />;
}
