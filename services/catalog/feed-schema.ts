import { z } from 'zod';

import { AUDIENCES, FILTER_SET_KEYS, PLACE_KINDS, SMOKING_POLICIES } from '@/constants/catalog';
import type { Catalog } from '@/types/catalog';

import {
  aliasesSchema,
  arabicTextSchema,
  createKeyListSchema,
  dateOrTimestampSchema,
  dateSchema,
  hoursSchema,
  kuwaitDateSchema,
  latitudeSchema,
  longitudeSchema,
  makeOptional,
  optionalTextSchema,
  priceLevelSchema,
  requiredTextSchema,
  textSchema,
} from './value-schemas';

const idSchema = requiredTextSchema;
const namedSchema = z.object({ nameEn: requiredTextSchema, nameAr: arabicTextSchema });
const namedRecordSchema = z.object({ id: idSchema, ...namedSchema.shape });
const tagSchema = namedRecordSchema.extend({ icon: optionalTextSchema });

const districtSchema = namedRecordSchema.extend({
  governorateId: idSchema,
  aliases: aliasesSchema,
  lat: makeOptional(latitudeSchema),
  lng: makeOptional(longitudeSchema),
});

const categorySchema = tagSchema.extend({
  filterSet: makeOptional(createKeyListSchema(FILTER_SET_KEYS)),
});

const cuisineSchema = tagSchema.extend({ aliases: makeOptional(aliasesSchema) });

const placeSchema = namedRecordSchema.extend({
  slug: requiredTextSchema,
  kind: textSchema.pipe(z.enum(PLACE_KINDS).catch('other')),
  categoryIds: z.array(idSchema),
  cuisineIds: z.array(idSchema),
  priceLevel: priceLevelSchema,
  descEn: textSchema,
  descAr: arabicTextSchema,
  photos: z.array(textSchema),
  amenityIds: z.array(idSchema),
  smoking: z.enum(SMOKING_POLICIES, `must be one of ${SMOKING_POLICIES.join(', ')}`),
  audiences: createKeyListSchema(AUDIENCES),
  collectionIds: z.array(idSchema),
  bookable: z.boolean(),
  bookingUrl: optionalTextSchema,
  menuUrl: optionalTextSchema,
  rank: z.number(),
  verifiedAt: kuwaitDateSchema,
  aliases: makeOptional(aliasesSchema),
  dishes: makeOptional(z.array(namedSchema)),
});

const specialHoursSchema = namedSchema
  .extend({ from: dateSchema, to: dateSchema, hours: z.array(hoursSchema) })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before "from"' });

const branchSchema = z.object({
  id: idSchema,
  placeId: idSchema,
  districtId: idSchema,
  mallId: optionalTextSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  phone: optionalTextSchema,
  whatsapp: optionalTextSchema,
  addressEn: optionalTextSchema,
  addressAr: optionalTextSchema,
  hours: z.array(hoursSchema),
  specialHours: makeOptional(z.array(specialHoursSchema)),
});

export const metaSchema = z.object({
  version: z.number().nonnegative('must not be negative'),
  publishedAt: dateOrTimestampSchema,
});

/** Checks each record alone. References, phone numbers and URLs are checked afterwards. */
export const feedSchema: z.ZodType<Catalog> = metaSchema.extend({
  governorates: z.array(namedRecordSchema),
  districts: z.array(districtSchema),
  categories: z.array(categorySchema),
  cuisines: z.array(cuisineSchema),
  amenities: z.array(tagSchema),
  collections: z.array(tagSchema),
  places: z.array(placeSchema).min(1, 'must not be empty'),
  branches: z.array(branchSchema),
});
