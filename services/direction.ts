import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

/** `I18nManager.isRTL` is the current direction. A new one takes effect after a reload. */
export interface DirectionService {
  setRightToLeft: (isRightToLeft: boolean) => void;
  reload: () => Promise<void>;
}

export const deviceDirectionService: DirectionService = {
  setRightToLeft(isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
  reload: () => reloadAppAsync('The layout direction changed'),
};
