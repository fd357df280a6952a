/** Matches the label that an advertisement carries, in Romanian or English. */
export const ADVERTISEMENT_LABEL_PATTERN = /publicitate|reclamă|sponsor|advertisement/i;
