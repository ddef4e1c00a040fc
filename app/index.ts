import { registerRootComponent } from 'expo';
import { App } from './App';
import { keepShellOffline } from './utils/offlineShell';

registerRootComponent(App);
keepShellOffline();
