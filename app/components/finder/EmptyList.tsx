import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/ui/Blank';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { useObstacle } from '@/hooks/finder/useObstacle';
import { clearChoices } from '@/stores/finder';

interface Props {
  matchesElsewhere: boolean;
  onEverywhere: () => void;
}

/** Stands in a list with no rows: says why, and offers the way out. */
export function EmptyList({ matchesElsewhere, onEverywhere }: Props): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const obstacle = useObstacle();
  if (obstacle?.kind === 'loading') return <LoadingCards />;
  if (obstacle?.kind === 'empty') return <Blank icon="water-outline" title={obstacle.title} hint={obstacle.hint} />;
  if (obstacle?.kind === 'failed') {
    const retry = { label: t('common:retry'), onPress: obstacle.retry };
    return <Blank icon="cloud-offline-outline" title={obstacle.title} hint={obstacle.hint} action={retry} />;
  }
  if (matchesElsewhere) {
    const everywhere = { label: t('list.showEverywhere'), onPress: onEverywhere };
    return <Blank icon="map-outline" title={t('noneInView')} action={everywhere} />;
  }
  const showAll = { label: t('showAll'), onPress: clearChoices };
  return <Blank icon="funnel-outline" title={t('noneAtAll')} hint={t('noneAtAllHint')} action={showAll} />;
}
