import { TextInput } from 'react-native';

const MAX_TAP_DISTANCE = 10;

// A phone draws no focus ring, and keeps the layout of a covered screen. Without a layout, a list
// measures every row as 0 points high, and renders them all.
const PHONE_STYLES = `
  input { outline: none }
  #root div[style*='display: none'] { display: flex !important; visibility: hidden }`;

/** Applies a phone's styles, and stops a drag from ending in a press. */
export function imitatePhone(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES}</style>`);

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
