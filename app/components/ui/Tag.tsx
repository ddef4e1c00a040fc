import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/ui/usePalette';
import { Icon } from './Icon';
import type { IconName } from '@/constants/icons';
import { Txt } from './Txt';

export interface TagLook {
  text: string;
  icon?: IconName;
  tone?: 'muted' | 'accent' | 'danger' | 'valley' | 'sea' | 'pool';
}

/** A small badge that states a fact. It is not tappable. */
export function Tag({ text, icon, tone = 'muted' }: TagLook): ReactElement {
  const backgroundColor = usePalette()[tone === 'muted' ? 'sunken' : (`${tone}Tint` as const)];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size="tiny" tone={tone} />}
      <Txt variant="tag" tone={tone} style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

export function Tags({ tags }: { tags: readonly TagLook[] }): ReactElement {
  return (
    <View style={styles.tags}>
      {tags.map((tag) => (
        <Tag key={tag.text} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: CORNER.sm,
    paddingVertical: SPACE.hair,
    borderRadius: CORNER.sm,
  },
  text: { flexShrink: 1 },
});
