import { registerRootComponent } from 'expo';
import { reportError } from './api/diagnostics';
import { App } from './app/index';
import { watchUncaughtErrors } from './device/uncaughtErrors';

watchUncaughtErrors(reportError);
registerRootComponent(App);
