import { I18nManager } from 'react-native';

import type { DirectionService } from '@/services/direction';

export interface FakeDirectionService extends jest.Mocked<DirectionService> {
  /** Applies the direction that was last set, as a launch or a reload does. */
  applyDirection: () => void;
}

export function createFakeDirectionService(isInitiallyRightToLeft: boolean): FakeDirectionService {
  let isRTL = isInitiallyRightToLeft;
  return {
    setRightToLeft: jest.fn((isRightToLeft) => {
      isRTL = isRightToLeft;
    }),
    reload: jest.fn(async () => {}),
    applyDirection() {
      const constants = { isRTL, doLeftAndRightSwapInRTL: true };
      Object.assign(I18nManager, constants, { getConstants: () => constants });
    },
  };
}
