export const PLACE_KINDS = ['restaurant', 'cafe', 'sweet', 'fastfood', 'mall', 'other'] as const;
export const AUDIENCES = ['family', 'couple', 'friends', 'solo', 'work'] as const;
export const SMOKING_POLICIES = ['none', 'outdoor', 'allowed'] as const;
export const PRICE_LEVELS = [1, 2, 3, 4] as const;

/** In the order of the filter bar. */
export const FILTER_SET_KEYS = ['cuisine', 'time', 'price', 'audience', 'amenity'] as const;
