import { loadAsync } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SavedQueries } from '@/api/queryClient';
import { ICON_FONTS } from '@/components/ui/Icon';
import { Toasts } from '@/components/ui/Toasts';
import '@/locales';
import { Navigation } from '@/navigation/Navigation';
import { openCatalogue } from './catalogue/store';

export function App(): ReactElement {
  useEffect(() => {
    void openCatalogue();
    loadAsync(ICON_FONTS).catch((error: unknown) => console.warn('The icon fonts did not load', error));
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <SavedQueries>
          <StatusBar style="auto" />
          <Navigation />
          <Toasts />
        </SavedQueries>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
