import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { i18n } from '@/locales';

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Each key with the placeholders that its text uses. Keys that the code asks for are checked by tsc. */
const shapeOf = (words) =>
  Object.fromEntries(
    flatten(words).map(([key, text]) => [key, text && (text.match(/{{\w+}}/g) ?? []).sort()]),
  );

test.each([
  ['the app', (language) => i18n.getResourceBundle(language, 'translation')],
  ['the permission texts', (language) => JSON.parse(readFileSync(`locales/native/${language}.json`, 'utf8'))],
])('every language of %s has the same keys and placeholders', (_part, wordsIn) => {
  for (const language of ['pt', 'fr']) expect(shapeOf(wordsIn(language))).toEqual(shapeOf(wordsIn('en')));
});
