// i18next selects plural forms with Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/components/App';
import { readReleaseConfiguration } from './src/utils/platform/buildConfiguration';
import { createNativeServices } from './src/utils/platform/createNativeServices';

const services = createNativeServices(readReleaseConfiguration());

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
