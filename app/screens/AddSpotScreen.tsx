import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { MediaField } from '@/components/media/MediaField';
import { SpotFactsFields } from '@/components/spotForm/SpotFactsFields';
import { Confirm } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useNewSpot } from '@/hooks/spots/useNewSpot';
import type { ScreenProps } from '@/constants/routes';

export function AddSpotScreen({ navigation }: ScreenProps<'AddSpot'>): ReactElement {
  const { t } = useTranslation(['spotForm', 'media']);
  const { draft, attachments, lacksMedia, warning } = useNewSpot(({ id }) => {
    // The member may have left while a video was uploading.
    if (navigation.isFocused()) navigation.replace('Spot', { id });
  });
  return (
    <Page footer={<SubmitButton label={t('publish')} draft={draft} />}>
      <MediaField attachments={attachments} error={lacksMedia ? t('media:errors.media_required') : undefined} />
      <SpotFactsFields control={draft.form.control} />
      <Notice text={t('publicAtOnce')} />
      {warning && (
        <Confirm
          title={t('duplicate.title')}
          text={t('duplicate.text', { name: warning.place.name, metres: Math.round(warning.metres) })}
          action={t('duplicate.anyway')}
          onConfirm={warning.pass}
          onClose={warning.dismiss}
        />
      )}
    </Page>
  );
}
