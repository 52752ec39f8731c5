import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Only one of the two may be evaluated: react-native-maps throws in a browser.
const { DevApp } = Platform.OS === 'web' ? require('./preview/DevApp') : require('./phone/DevApp');

registerRootComponent(DevApp);
