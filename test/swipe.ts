import { act, fireEvent, screen } from '@testing-library/react-native';
import { type PanGesture, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { advanceTime, flushUpdates } from './device';

jest.mock('react-native-gesture-handler/jest-utils', () =>
  jest.requireActual('react-native-gesture-handler/src/jestUtils'),
);

// Nothing is laid out under Jest, and a swipeable cannot open a panel whose width is 0.
const measure = jest.spyOn(
  jest.requireActual('react-native-reanimated/lib/module/platformFunctions/measure'),
  'measure',
);

const ROW_WIDTH = 390;
const SPRING_DURATION_MS = 1500;

/** The swipeable measures the end of its left panel, its own start, then its right panel's start. */
function mockPanelLayout(hasLeftPanel: boolean, hasRightPanel: boolean): void {
  for (const pageX of [hasLeftPanel ? ROW_WIDTH : 0, 0, hasRightPanel ? 0 : ROW_WIDTH]) {
    measure.mockReturnValueOnce({ pageX });
  }
}

/** Drags the swipeable row at `index` and releases it. A negative `translationX` is leftwards. */
export async function swipeRow(index: number, translationX: number): Promise<void> {
  const row = screen.UNSAFE_getAllByType(ReanimatedSwipeable)[index];
  const [detector] = row.findAll(({ props }) => props.gesture !== undefined);
  fireEvent(detector.findAll(({ props }) => props.onLayout !== undefined)[0], 'layout', {
    nativeEvent: { layout: { width: ROW_WIDTH } },
  });
  mockPanelLayout(Boolean(row.props.renderLeftActions), Boolean(row.props.renderRightActions));

  act(() =>
    fireGestureHandler<PanGesture>(detector.props.gesture, [
      { state: State.BEGAN, translationX: 0, velocityX: 0 },
      { state: State.ACTIVE, translationX, velocityX: 0 },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime(SPRING_DURATION_MS);
  await flushUpdates();
}
