// First, since Hermes has no Intl.PluralRules and i18next would pick wrong plurals.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
