export const PIN_DIAMETER = 34;
export const SELECTED_PIN_DIAMETER = 46;

/** The transparent border of a marker. It holds the shadow, and makes a pin a 44-point target. */
export const PIN_CANVAS_MARGIN = 5;

export const MARKER_SHADOW = '0 1px 3px rgba(11, 7, 16, 0.3)';
