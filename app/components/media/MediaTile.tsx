import { useNavigation } from '@react-navigation/native';
import { mediaKind } from '@waterspot/core/media/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/hooks/ui/usePalette';

interface Props {
  ids: readonly string[];
  index: number;
  style: StyleProp<ViewStyle>;
  /** The picture. A glyph stands in while it loads, and when it cannot. */
  children: ReactNode;
}

/** Opens the viewer at one of an item's files. */
export function MediaTile({ ids, index, style, children }: Props): ReactElement {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const kind = mediaKind(ids[index]!);
  return (
    <Tap
      label={t(`open.${kind}`, { number: index + 1, total: ids.length })}
      onPress={() => navigation.navigate('Viewer', { ids, index })}
      style={[useStyles().tile, style]}
    >
      {kind === 'photo' && <Icon name="image-outline" size="xl" tone="outline" />}
      {children}
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { alignItems: 'center', overflow: 'hidden', backgroundColor: palette.sunken },
}));
