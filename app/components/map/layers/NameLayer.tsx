import type { Position } from '@waterspot/core/geo/position';
import type { Side } from '@waterspot/core/map/captions';
import { memo, type ReactElement } from 'react';
import { Platform, View, type TextStyle } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE, type Tone } from '@/constants/tokens';
import { themedStyles } from '@/hooks/ui/usePalette';
import { NAME_TEXT } from '@/utils/map/frames';
import type { SceneName } from '@/utils/map/scene';
import { Placed } from '../surface/Placed';

interface Props extends Position {
  id: string;
  name: string;
  tone: Tone;
  highlighted: boolean;
  side: Side;
  /** The name's box, from the place that it names. */
  left: number;
  top: number;
  width: number;
  height: number;
}

const TOWARDS_PIN = {
  below: { alignItems: 'center', justifyContent: 'flex-start', textAlign: 'center' },
  above: { alignItems: 'center', justifyContent: 'flex-end', textAlign: 'center' },
  right: { alignItems: 'flex-start', justifyContent: 'center', textAlign: 'left' },
  left: { alignItems: 'flex-end', justifyContent: 'center', textAlign: 'right' },
} as const;

const Name = memo(function Name({ id, lat, lng, name, tone, highlighted, side, left, top, width, height }: Props) {
  const styles = useStyles();
  const { textAlign, ...aligned } = TOWARDS_PIN[side];
  const { fontSize, lineHeight } = NAME_TEXT[highlighted ? 'highlighted' : 'plain'];
  // A frame has to reach its place, which is under the pin.
  const [x, y] = [Math.max(0, -left), Math.max(0, -top)];
  const frame = { x, y, width: x + Math.max(0, left + width), height: y + Math.max(0, top + height) };
  return (
    <Placed
      id={`name ${id}`}
      lat={lat}
      lng={lng}
      frame={frame}
      level={highlighted ? 'highlight' : 'name'}
      look={`${side} ${tone} ${name}`}
    >
      <View style={[styles.box, aligned, { left: x + left, top: y + top, width, height }]}>
        <Txt
          variant="micro"
          tone={tone}
          allowFontScaling={false}
          numberOfLines={height < 2 * lineHeight ? 1 : 2}
          style={[styles.name, highlighted ? styles.plate : styles.halo, { textAlign, fontSize, lineHeight }]}
        >
          {name}
        </Txt>
      </View>
    </Placed>
  );
});

/** Names are markers of their own, under every pin, so that a long one takes no neighbour's tap. */
export function NameLayer({ names }: { names: readonly SceneName[] }): ReactElement[] {
  return names.map(({ look: { id, lat, lng, name, type, standing, highlighted }, side, at, rect }) => (
    <Name
      key={id}
      {...{ id, lat, lng, highlighted, side }}
      name={name!}
      tone={highlighted ? 'ink' : standing === 'mayMatch' ? 'muted' : type}
      left={Math.round(rect.left - at.x)}
      top={Math.round(rect.top - at.y)}
      width={Math.round(rect.right - rect.left)}
      height={Math.round(rect.bottom - rect.top)}
    />
  ));
}

const AROUND = ['1px 0', '-1px 0', '0 1px', '0 -1px', '1px 1px', '-1px -1px', '1px -1px', '-1px 1px'];

const useStyles = themedStyles((palette) => ({
  box: { position: 'absolute' },
  name: { maxWidth: '100%', overflow: 'hidden', fontWeight: '700' },
  // A phone's own map has names that ours cannot step around, so there each is backed.
  halo:
    Platform.OS === 'web'
      ? ({
          paddingHorizontal: SPACE.hair,
          textShadow: AROUND.map((offset) => `${offset} 1px ${palette.surface}`).join(),
        } as TextStyle)
      : { paddingHorizontal: NAME_TEXT.plain.padding, borderRadius: SPACE.xs, backgroundColor: `${palette.surface}E6` },
  plate: {
    paddingHorizontal: NAME_TEXT.highlighted.padding - 1,
    paddingVertical: SPACE.hair,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.accentFill,
    backgroundColor: palette.surface,
  },
}));
