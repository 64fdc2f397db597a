// The phone's entry.
import { registerApp } from './app/registerApp';
import { createNativeServices } from './platform/createNativeServices';

registerApp(createNativeServices());
