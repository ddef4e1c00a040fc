import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingEdits } from '@/components/edits/PendingEdits';
import { BadgeTool } from '@/components/moderation/BadgeTool';
import { ReportQueue } from '@/components/moderation/ReportQueue';
import { Suspensions } from '@/components/moderation/Suspensions';
import { Blank } from '@/components/ui/Blank';
import { Page } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { useMember } from '@/stores/session';

const TOOLS = ['edits', 'queue', 'suspended', 'badges'] as const;

export function ConsoleScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const [tool, setTool] = useState<(typeof TOOLS)[number]>('edits');
  if (useMember()?.role !== 'operator') {
    return (
      <Page>
        <Blank icon="lock-closed-outline" title={t('console.operatorsOnly')} />
      </Page>
    );
  }
  return (
    <Page scroll={false}>
      <Segments
        segments={TOOLS.map((value) => ({ value, label: t(`console.tabs.${value}`) }))}
        value={tool}
        onChange={setTool}
      />
      {tool === 'edits' && <PendingEdits />}
      {tool === 'queue' && <ReportQueue />}
      {tool === 'suspended' && <Suspensions />}
      {tool === 'badges' && <BadgeTool />}
    </Page>
  );
}
