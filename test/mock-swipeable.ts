// Metro bundles gesture-handler's source. In the CommonJS build that Jest resolves, Babel does not
// turn the swipeable's callbacks into worklets, which the library reports as an error.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
