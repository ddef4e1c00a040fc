import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { CORNER, SIZE, SPACE } from '@/constants/tokens';
import type { Attachments } from '@/hooks/forms/useAttachments';
import { themedStyles } from '@/hooks/ui/usePalette';
import type { Attachment } from '@/stores/attachments';
import { draftFileUri } from '@/utils/media/draftFiles';
import { warnOfStorage } from '@/utils/storage/storage';
import { MediaFace } from './MediaFace';
import { MediaThumb } from './MediaThumb';

function DraftFace({ item: { key, kind } }: { item: Attachment }): ReactElement | null {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => void draftFileUri(key).then(setUri, warnOfStorage), [key]);
  return uri === null ? null : <MediaFace kind={kind} uri={uri} />;
}

/** A file that is on its way. */
export function DraftThumb({ item }: { item: Attachment }): ReactElement {
  return (
    <View style={[useStyles().file, { width: SIZE.picture, height: SIZE.picture }]}>
      <DraftFace item={item} />
    </View>
  );
}

interface Props {
  attachments: Attachments;
  item: Attachment;
  size: number;
}

/** A file in a draft, with the button that takes it out. */
export function AttachedFile({ attachments: { items, remove }, item, size }: Props): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const number = items.filter(({ kind }) => kind === item.kind).indexOf(item) + 1;
  return (
    <View style={[styles.file, { width: size, height: size }]}>
      {item.bytes === null ? <MediaThumb id={item.key} /> : <DraftFace item={item} />}
      <Tap label={t(`remove.${item.kind}`, { number })} onPress={() => remove(item)} style={styles.remove}>
        <View style={styles.cross}>
          <Icon name="close" size="sm" tone="onFill" />
        </View>
      </Tap>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  file: { alignItems: 'flex-end', overflow: 'hidden', borderRadius: CORNER.md, backgroundColor: palette.sunken },
  remove: { alignItems: 'flex-end', justifyContent: 'flex-start', padding: SPACE.xs },
  cross: { padding: SPACE.hair, borderRadius: CORNER.round, backgroundColor: palette.stage },
}));
