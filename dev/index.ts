// The entry point of debug builds on a phone. MainApplication.kt and AppDelegate.swift name it.
import 'intl-pluralrules';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/components/App';
import { createDebugServices } from './phone/createDebugServices';

const services = createDebugServices();

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
