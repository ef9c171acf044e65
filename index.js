// i18next selects plural forms with Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/components/App';
import { createNativeServices } from './src/utils/platform/createNativeServices';

const services = createNativeServices();

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
