// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

export default function getDevConfig(): ExpoConfig {
  return {
    ...createAppConfig('..'),
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single' },
  };
}
