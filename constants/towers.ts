export const TOWERS_SIZE = { width: 100, height: 200 } as const;

/** The Kuwait Towers, standing on the bottom edge. Every subpath runs clockwise, so overlaps fill. */
export const TOWERS_PATH = [
  // The lighting mast.
  'M4 200Q7 150 7.6 84H8.4Q9 150 12 200Z',
  // The main tower and its two spheres.
  'M34.5 200Q40.6 110 41.6 0H42.4Q43.4 110 49.5 200Z',
  'M21 120a21 21 0 0 1 42 0a21 21 0 0 1-42 0Z',
  'M31 66a11 11 0 0 1 22 0a11 11 0 0 1-22 0Z',
  // The water tower and its sphere.
  'M77 200Q82 130 82.6 44H83.4Q84 130 89 200Z',
  'M67 138a16 16 0 0 1 32 0a16 16 0 0 1-32 0Z',
].join('');
