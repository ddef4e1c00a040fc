import type { Spot } from '@waterspot/core/spots/spot';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaggedPosts } from '@/components/board/TaggedPosts';
import { SpotReviews } from '@/components/reviews/SpotReviews';
import { Segments } from '@/components/ui/Segments';
import { SpotWeather } from '@/components/weather/SpotWeather';
import { TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { SpotInfo } from './SpotInfo';

const TABS = { info: SpotInfo, weather: SpotWeather, reviews: SpotReviews, posts: TaggedPosts };
const NAMES = Object.keys(TABS) as (keyof typeof TABS)[];

export function SpotTabs({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation('spot');
  const [shown, setShown] = useState<keyof typeof TABS>('info');
  const Content = TABS[shown];
  return (
    <>
      <Segments
        textScale={TIGHT_TEXT_SCALE}
        segments={NAMES.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={shown}
        onChange={setShown}
      />
      <Content spot={spot} />
    </>
  );
}
