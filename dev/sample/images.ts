export const SUBJECTS = [
  'arabic-coffee',
  'bakery',
  'breakfast',
  'burger',
  'chocolate',
  'coffee',
  'dates',
  'dessert',
  'fine-dining',
  'fried-chicken',
  'grill',
  'ice-cream',
  'iced-coffee',
  'indian',
  'interior',
  'juice',
  'kunafa',
  'mall',
  'matcha',
  'mezze',
  'noodles',
  'pasta',
  'pizza',
  'rice',
  'salad',
  'seafood',
  'shawarma',
  'sushi',
  'tea',
] as const;

export type Subject = (typeof SUBJECTS)[number];

export interface SampleImage {
  subject: Subject;
  /** Selects one of the subject's scenes or photographs. */
  variantIndex: number;
  /** Selects the artwork's palette and backdrop. */
  styleIndex: number;
}

const ARTWORK_PATH_PATTERN = /^\/artwork\/([a-z-]+)-(\d{1,3})-(\d{1,3})\.jpg$/;

/** Offsets the styles within one gallery, so that its images have different palettes. */
const GALLERY_STYLE_STEP = 7;

/**
 * Takes each place's subjects, in rank order, and returns each place's images. Every cover gets
 * its own style, and successive covers with the same subject get successive variants.
 */
export function assignImages(subjectLists: Subject[][]): SampleImage[][] {
  return subjectLists.map((subjects, placeIndex) =>
    subjects.map((subject, imageIndex) => {
      const previousLists = subjectLists.slice(0, placeIndex);
      const previousUseCount = previousLists.filter((list) => list[imageIndex] === subject).length;
      return {
        subject,
        variantIndex: previousUseCount + imageIndex,
        styleIndex: placeIndex + imageIndex * GALLERY_STYLE_STEP,
      };
    }),
  );
}

export function getArtworkPath({ subject, variantIndex, styleIndex }: SampleImage): string {
  return `/artwork/${subject}-${variantIndex}-${styleIndex}.jpg`;
}

export function parseArtworkPath(urlPath: string): SampleImage | undefined {
  const [, subjectName, variantIndex, styleIndex] = ARTWORK_PATH_PATTERN.exec(urlPath) ?? [];
  const subject = SUBJECTS.find((candidate) => candidate === subjectName);
  return subject && { subject, variantIndex: Number(variantIndex), styleIndex: Number(styleIndex) };
}
