// Hermes has no plural rules of its own, and i18next reads them as it starts.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { reportError } from './api/diagnostics';
import { App } from './app/index';
import { watchUncaughtErrors } from './device/uncaughtErrors';

watchUncaughtErrors(reportError);
registerRootComponent(App);
