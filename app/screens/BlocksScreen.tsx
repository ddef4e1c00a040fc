import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchBlocks } from '@/api/moderation';
import { BlockRow } from '@/components/moderation/BlockRow';
import { Blank } from '@/components/ui/Blank';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { usePaged } from '@/hooks/ui/usePaged';

export function BlocksScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const blocks = usePaged(['me', 'blocks'], fetchBlocks);
  const empty = <Blank icon="ban-outline" title={t('block.none')} hint={t('block.noneHint')} />;
  return (
    <Page scroll={false}>
      <PagedList read={blocks} row={(block) => <BlockRow block={block} />} empty={empty} />
    </Page>
  );
}
