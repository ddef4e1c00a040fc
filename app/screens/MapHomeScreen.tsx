import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Finder } from '@/components/finder/Finder';
import { Measured } from '@/components/ui/Measured';
import { useCataloguePolling } from '@/catalogue/useCataloguePolling';
import { useFreshPosition } from '@/hooks/device/useFreshPosition';
import { useFinderRestored } from '@/stores/finder';

export function MapHomeScreen(): ReactElement {
  const focused = useIsFocused();
  const restored = useFinderRestored();
  useCataloguePolling(focused);
  useFreshPosition(focused);
  return <Measured style={styles.screen}>{(size) => restored && <Finder screen={size} />}</Measured>;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
