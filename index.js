// uuid needs crypto.getRandomValues, which Hermes does not provide.
import 'react-native-get-random-values';

import { startApp } from './app/main';
import { createNativePlatform } from './app/platform';

startApp(createNativePlatform());
