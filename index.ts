// Hermes lacks URL, crypto.getRandomValues and Intl.PluralRules, which joi, uuid and i18next use.
// The first three imports install them, so they must precede the others.
import { registerRootComponent } from 'expo';
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
