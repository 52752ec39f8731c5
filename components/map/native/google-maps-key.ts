import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}
