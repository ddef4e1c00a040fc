import type { EditRequest } from '@waterspot/core/edits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Entry } from '@/components/moderation/Entry';
import { Notice } from '@/components/ui/Notice';
import { Tags } from '@/components/ui/Tag';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { formatMoment } from '@/utils/words/formatTime';
import { EditSummary } from './EditSummary';

const STATUS_LOOKS = {
  pending: { icon: 'time-outline', tone: 'accent' },
  approved: { icon: 'checkmark-circle', tone: 'valley' },
  rejected: { icon: 'close-circle', tone: 'muted' },
} as const;

export function MyEditEntry({ edit }: { edit: EditRequest }): ReactElement {
  const { t } = useTranslation('moderation');
  const language = useLanguage();
  const status = { text: t(`edit.status.${edit.status}`), ...STATUS_LOOKS[edit.status] };
  return (
    <Entry>
      <Tags tags={[status, { text: formatMoment(edit.createdAt, language) }]} />
      <EditSummary edit={edit} />
      {edit.reviewNote !== null && <Notice icon="chatbox-outline" title={t('edit.note')} text={edit.reviewNote} />}
    </Entry>
  );
}
