import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '@/constants/tokens';
import { Icon } from './Icon';
import type { IconName } from '@/constants/icons';
import { Tap } from './Tap';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, tone = 'ink', style, ...tap }: Props): ReactElement {
  return (
    <Tap {...tap} style={[styles.centred, style]}>
      <Icon name={icon} size="lg" tone={tone} />
    </Tap>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
