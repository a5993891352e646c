import { expect, test } from 'vitest';
import { signIn } from '../support/client';
import { serverForTests } from '../support/server';

const server = serverForTests();
const search = async (q, language = 'en') =>
  (await signIn(server)).items(`/places?${new URLSearchParams({ q, language })}`);

test.each([
  ['lisboa', /^Lisboa, .+, Portugal$/],
  ['Lisbon', /^Lisboa, /],
  ['GENEVE', /^Genève, .+, Switzerland$/],
  ['bruxelles', /^Bruxelles, .+, Belgium$/],
  ['sao paulo', /^São Paulo, São Paulo, Brazil$/],
  ['st etienne', /^Saint-Étienne, .+, France$/],
  ['paris', /^Paris, .+, France$/],
  ['paris, texas', /^Paris, Texas, United States$/],
  ['engenheiro coel', /^Engenheiro Coelho, São Paulo, Brazil$/],
])('"%s" finds its town first', async (query, label) => {
  expect((await search(query))[0]).toEqual({
    label: expect.stringMatching(label),
    lat: expect.any(Number),
    lng: expect.any(Number),
  });
});

test('a country is named in the user’s language, and search syntax stays text', async () => {
  expect((await search('lausanne', 'fr'))[0].label).toBe('Lausanne, Vaud, Suisse');
  for (const query of ['', '"*', 'zzqq OR NEAR(paris)']) expect(await search(query)).toEqual([]);
});
