// First, since Hermes has no Intl.PluralRules and i18next would pick wrong plurals.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { keepOfflineCopy } from './src/services/offlineCopy';

registerRootComponent(App);
keepOfflineCopy();
