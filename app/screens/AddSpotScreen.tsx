import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPage } from '@/components/forms/FormPage';
import { MediaField } from '@/components/media/MediaField';
import { SpotFactsFields } from '@/components/spotForm/SpotFactsFields';
import { Confirm } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { useNewSpot, type PinWarning } from '@/hooks/spots/useNewSpot';
import { useLanguage, type Language } from '@/hooks/ui/useLanguage';
import type { ScreenProps } from '@/constants/routes';
import { i18n } from '@/locales';
import { shownName } from '@/utils/words/spotWords';
import { zoneDistance } from '@/utils/words/zoneWords';

const ZONES_NAMED = 3;

function warningWords(warning: PinWarning, language: Language): { title: string; text: string; action: string } {
  if ('twin' in warning) {
    const { place, metres } = warning.twin;
    return {
      title: i18n.t('spotForm:duplicate.title'),
      text: i18n.t('spotForm:duplicate.text', { name: shownName(place, language), metres: Math.round(metres) }),
      action: i18n.t('spotForm:duplicate.anyway'),
    };
  }
  const lines = warning.zones
    .slice(0, ZONES_NAMED)
    .map((zone) => [zone.name, i18n.t(`zones:kind.${zone.kind}`), zoneDistance(zone)].join(' · '));
  return {
    title: i18n.t(`zones:near.${warning.zones[0]!.kind}`),
    text: [...lines, i18n.t('spotForm:nearZone.text')].join('\n\n'),
    action: i18n.t('spotForm:nearZone.anyway'),
  };
}

export function AddSpotScreen({ navigation }: ScreenProps<'AddSpot'>): ReactElement {
  const { t } = useTranslation(['spotForm', 'media']);
  const language = useLanguage();
  const { draft, attachments, lacksMedia, asking } = useNewSpot((id) => navigation.replace('Spot', { id }));
  return (
    <FormPage draft={draft} label={t('publish')}>
      {draft.arrived && <Notice tone="accent" text={t('amend.note')} />}
      <MediaField attachments={attachments} error={lacksMedia ? t('media:errors.media_required') : undefined} />
      <SpotFactsFields control={draft.form.control} />
      <Notice text={t('publicAtOnce')} />
      {asking && (
        <Confirm {...warningWords(asking.warning, language)} onConfirm={asking.pass} onClose={asking.dismiss} />
      )}
    </FormPage>
  );
}
