import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomModal } from '@/components/ui/BottomModal';
import { IconButton } from '@/components/ui/IconButton';
import { SIZE } from '@/constants/tokens';
import type { Attachments } from '@/hooks/forms/useAttachments';
import { AttachedFile } from './AttachedFile';
import { MediaSources } from './MediaSources';

/** For a single photo beside a text box: the button, and in its place the photo once there is one. */
export function AttachButton({ attachments }: { attachments: Attachments }): ReactElement {
  const { t } = useTranslation('media');
  const [choosing, setChoosing] = useState(false);
  const [item] = attachments.items;
  const close = (): void => setChoosing(false);
  return (
    <>
      {item ? (
        <AttachedFile key={item.key} attachments={attachments} item={item} size={SIZE.field} />
      ) : (
        <IconButton label={t('attach')} icon="image-outline" tone="muted" onPress={() => setChoosing(true)} />
      )}
      {/* It stays open under the picker: iOS cannot present one while a modal is closing. */}
      {choosing && (
        <BottomModal title={t('attach')} onClose={close}>
          <MediaSources attachments={attachments} onPicked={close} />
        </BottomModal>
      )}
    </>
  );
}
