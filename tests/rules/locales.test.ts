import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Each key with the placeholders that its text uses. Keys that the code asks for are checked by tsc. */
const shapeOf = (file) =>
  Object.fromEntries(
    flatten(JSON.parse(readFileSync(file, 'utf8'))).map(([key, text]) => [
      key,
      text && (text.match(/{{\w+}}/g) ?? []).sort(),
    ]),
  );

test.each(['locales', 'locales/native'])(
  'every language in %s has the same keys and placeholders',
  (folder) => {
    for (const language of ['pt', 'fr'])
      expect(shapeOf(`${folder}/${language}.json`)).toEqual(shapeOf(`${folder}/en.json`));
  },
);
