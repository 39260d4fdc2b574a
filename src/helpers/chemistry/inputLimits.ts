export const MAX_TEXT_LENGTH = 300;
export const MAX_SPECIES_COUNT = 12;
export const MAX_BRACKET_DEPTH = 5;
/** Applies to each written number and to the total of each element in a formula. */
export const MAX_COUNT = 9999;
