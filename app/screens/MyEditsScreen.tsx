import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchMyEdits } from '@/api/edits';
import { MyEditEntry } from '@/components/edits/MyEditEntry';
import { Blank } from '@/components/ui/Blank';
import { Page } from '@/components/ui/Page';
import { PagedList } from '@/components/ui/PagedList';
import { usePaged } from '@/hooks/ui/usePaged';

export function MyEditsScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <Page scroll={false}>
      <PagedList
        read={usePaged(['me', 'edits'], fetchMyEdits)}
        row={(edit) => <MyEditEntry edit={edit} />}
        empty={<Blank icon="create-outline" title={t('edit.none')} hint={t('edit.noneHint')} />}
      />
    </Page>
  );
}
