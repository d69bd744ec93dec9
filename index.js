import { AppRegistry } from 'react-native';
import { App } from './src/App.js';
import { watchReminder } from './src/context/reminder/watchReminder.js';

watchReminder();
AppRegistry.registerComponent('Kotoba', () => App);
