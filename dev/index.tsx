// The browser's entry: the app on stand-in services, beside the dev panel.
import '@expo/metro-runtime';
import { registerApp } from '../app/registerApp';
import { createAutomationApi } from './browser/automationApi';
import { suppressClickAfterLongPress } from './browser/longPress';
import { createBrowserServices } from './browser/services';
import { DevFrame } from './panel/DevFrame';

suppressClickAfterLongPress();
const services = createBrowserServices();
window.tagnook = createAutomationApi(services);
registerApp(services, ({ children }) => <DevFrame shareTarget={services.shareTarget}>{children}</DevFrame>);
