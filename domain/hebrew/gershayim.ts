const GERSHAYIM_PATTERN = /([א-ת])(?:"|'')(?=[א-ת])/g;
const GERESH_PATTERN = /([א-ת])'/g;
const OPENING_QUOTE_PATTERN = /(^|\s)'/;

/** Replaces the ASCII quotes with which the provider abbreviates `name` by gershayim and geresh. */
export function restoreGershayim(name: string): string {
  const nameWithGershayim = name.replace(GERSHAYIM_PATTERN, '$1״');
  // After an opening quote, an apostrophe can be the closing one.
  return OPENING_QUOTE_PATTERN.test(name)
    ? nameWithGershayim
    : nameWithGershayim.replace(GERESH_PATTERN, '$1׳');
}
