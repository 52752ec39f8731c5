import { useRef } from 'react';

const SUPPRESSION_MS = 500;

interface MapPressHandlers {
  recordMarkerPress: () => void;
  handleMapPress: () => void;
}

/**
 * Calls `onMapPress` only for presses outside the markers. A marker's press bubbles to the map,
 * and Apple's map can report the same tap again after it has ruled out a double tap.
 */
export function useMapPress(onMapPress: () => void): MapPressHandlers {
  const markerPressTimeRef = useRef(-Infinity);

  return {
    recordMarkerPress: () => {
      markerPressTimeRef.current = performance.now();
    },
    handleMapPress: () => {
      if (performance.now() - markerPressTimeRef.current > SUPPRESSION_MS) {
        onMapPress();
      }
    },
  };
}
