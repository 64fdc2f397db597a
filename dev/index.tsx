// The browser's entry: the app on stand-in services, beside the dev panel.
import '@expo/metro-runtime';
import { registerApp } from '../app/registerApp';
import { createAutomationApi } from './browser/automationApi';
import { createBrowserServices } from './browser/services';
import { DevFrame } from './panel/DevFrame';

const services = createBrowserServices();
window.tagnook = createAutomationApi(services);
registerApp(services, ({ children }) => <DevFrame shareTarget={services.shareTarget}>{children}</DevFrame>);
