import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useSpot } from '@/catalogue/store';
import { shownName, townText } from '@/utils/words/spotWords';

/** Says which spot a form is about. */
export function SpotTitle({ spotId }: { spotId: string }): ReactElement | null {
  const spot = useSpot(spotId);
  const language = useLanguage();
  if (spot === undefined) return null;
  return (
    <View>
      <Txt variant="heading" role="heading">
        {shownName(spot, language)}
      </Txt>
      <Txt variant="caption" tone="muted">
        {townText(spot, language)}
      </Txt>
    </View>
  );
}
