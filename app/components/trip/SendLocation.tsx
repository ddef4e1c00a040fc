import type { Position } from '@waterspot/core/geo/position';
import { EMERGENCY_NUMBER, sosSmsUrl } from '@waterspot/core/links/sos';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { notify } from '@/utils/notify';
import { openOutside, thisDevice } from '@/utils/device/outsideApps';

/** Only opens the composer: the app cannot know whether the text was then sent. */
export function SendLocation({ fix }: { fix: Position }): ReactElement {
  const { t } = useTranslation('trip');

  async function compose(): Promise<void> {
    const opened = await openOutside(sosSmsUrl(fix, thisDevice()));
    if (!opened) notify(t('sos.textFailed', { number: EMERGENCY_NUMBER }), 'error');
  }

  return (
    <>
      <Button icon="chatbubble-outline" label={t('sos.send')} onPress={() => void compose()} />
      <Txt variant="caption" tone="muted">
        {t('sos.sendHint', { number: EMERGENCY_NUMBER })}
      </Txt>
    </>
  );
}
