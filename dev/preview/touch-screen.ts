import { TextInput } from 'react-native';

const MAX_TAP_DISTANCE = 10;

/** A phone draws no focus ring around a text field, and a drag there never ends in a press. */
export function imitateTouchScreen(): void {
  document.head.insertAdjacentHTML('beforeend', '<style>input { outline: none }</style>');

  // The bottom sheet calls this when its text field loses focus, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  let pointerDown: PointerEvent | undefined;
  document.addEventListener('pointerdown', (event) => (pointerDown = event), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      const { clientX, clientY } = pointerDown ?? event;
      pointerDown = undefined;
      const distance = Math.hypot(event.clientX - clientX, event.clientY - clientY);
      if (distance > MAX_TAP_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
