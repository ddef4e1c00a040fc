import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments, type Segment } from '@/components/ui/Segments';
import { TIGHT_TEXT_SCALE } from '@/constants/tokens';
import type { ListScope } from '@/hooks/finder/useListedSpots';

interface Props {
  scope: ListScope;
  everywhere: number;
  inView: number;
  onScope: (scope: ListScope) => void;
}

export function ListTabs({ scope, everywhere, inView, onScope }: Props): ReactElement {
  const { t } = useTranslation('map');
  const stacked = typeof scope === 'object';
  const segments: Segment<'area' | 'near' | 'stack'>[] = [
    { value: 'near', label: `${t('list.near')} ${everywhere}` },
    { value: 'area', label: `${t('list.area')} ${inView}` },
    ...(stacked ? [{ value: 'stack' as const, label: t('list.stack') }] : []),
  ];
  return (
    <Segments
      textScale={TIGHT_TEXT_SCALE}
      segments={segments}
      value={stacked ? 'stack' : scope}
      onChange={(value) => onScope(value === 'stack' ? scope : value)}
    />
  );
}
