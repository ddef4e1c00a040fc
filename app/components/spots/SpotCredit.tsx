import type { Spot } from '@waterspot/core/spots/spot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Txt } from '@/components/ui/Txt';
import { factNames } from './knownFacts';

/** Who published an imported spot's facts, apart from those that members have since changed. */
export function SpotCredit({ spot }: { spot: Spot }): ReactElement | null {
  const { t } = useTranslation('spot');
  if (spot.source === null) return null;
  const publishers = new Map(Object.entries(t('sources', { returnObjects: true })));
  const names = spot.source
    .split('|')
    .map((source) => publishers.get(source) ?? source)
    .join(', ');
  const facts = factNames(spot.corrected);
  return (
    <Txt variant="caption" tone="muted">
      {facts ? t('info.corrected', { facts, names }) : t('info.source', { names })} {t('info.unchecked')}
    </Txt>
  );
}
