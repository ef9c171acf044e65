// The entry point of debug builds on a phone. MainApplication.kt and AppDelegate.swift name it.
import 'intl-pluralrules';
import { createElement } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/components/App';
import { createNativeServices } from '../src/utils/platform/createNativeServices';
import { createFaultyStorage, type StorageFault } from './fakes/createFaultyStorage';

let storageFault: StorageFault = 'none';

DevSettings.addMenuItem('Toggle failing storage writes', () => {
  storageFault = storageFault === 'none' ? 'failWrite' : 'none';
});

const nativeServices = createNativeServices();
const services = {
  ...nativeServices,
  storage: createFaultyStorage(nativeServices.storage, () => storageFault),
};

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
