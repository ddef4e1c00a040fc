import { registerRootComponent } from 'expo';
import { App } from './App';
import { keepShellOffline } from './utils/device/offlineShell';

registerRootComponent(App);
keepShellOffline();
