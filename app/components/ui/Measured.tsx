import type { Size } from '@waterspot/core/map/camera';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

/** Renders its children once it knows its size, which keeps its identity until it changes. */
export function Measured({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="measured"
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
