import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {phoneClassroom} from './src/native/classroom';
import {phoneDevice} from './src/native/device';
import {phoneNetwork} from './src/native/network';
import {phoneStorage} from './src/native/storage';
import type {Services} from './src/services';

const services: Services = {
  ...phoneDevice(),
  ...phoneStorage(),
  ...phoneNetwork(),
  ...phoneClassroom(),
};

AppRegistry.registerComponent(name, () => () => createElement(App, {services}));
