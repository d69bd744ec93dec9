import { AppRegistry } from 'react-native';
import { App } from '../src/App.js';
import { keepAboveKeyboard } from './keyboard.js';
import { keepForOffline } from './offline.js';

AppRegistry.registerComponent('Kotoba', () => App);
AppRegistry.runApplication(
  'Kotoba',
  /** @type {any} */ ({ rootTag: document.getElementById('root') }),
);
keepAboveKeyboard();
keepForOffline();
