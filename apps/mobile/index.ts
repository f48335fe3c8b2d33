// Must be first: it installs Fast Refresh and the error overlay in the browser.
import '@expo/metro-runtime';

import { createPlatformServices } from './src/platform/create-platform-services';
import { registerApp } from './src/register-app';

registerApp(createPlatformServices());
