import { getLocales } from 'expo-localization';
import type { Paper } from '@/utils/printedPage';

// From Unicode's CLDR.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** The paper that printers take in the device's region. */
export const usualPaper = (): Paper =>
  LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'Letter' : 'A4';
