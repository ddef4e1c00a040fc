import type { Block } from '@waterspot/core/moderation/blocks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { unblockMember } from '@/api/moderation';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useRowsSettling } from '@/hooks/ui/useRowsSettling';
import { useWrite } from '@/hooks/forms/useWrite';
import { formatMoment } from '@/utils/words/formatTime';
import { notify } from '@/utils/notify';
import { refreshAfter } from './refreshShown';

export function BlockRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const language = useLanguage();
  const settling = useRowsSettling();
  const { run, busy } = useWrite(
    () => refreshAfter(unblockMember(block.id)),
    () => notify(t('block.undone')),
  );
  return (
    <Row
      icon="person-outline"
      label={block.nickname ?? t('common:deletedUser')}
      hint={t('block.since', { time: formatMoment(block.createdAt, language) })}
      end={<Button kind="plain" label={t('block.undo')} busy={busy} disabled={settling} onPress={run} />}
    />
  );
}
