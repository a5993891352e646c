import { expect, test } from 'vitest';
import { signIn } from '../support/client';
import { createCamp } from '../support/scenes';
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
  ['riverside', /^Riverside, California, /],
  ['riverside tasmania', /^Riverside, Tasmania, /],
  ['washington dc', /^Washington, District of Columbia, /],
  ['Washington, D.C.', /^Washington, District of Columbia, /],
  ['keene tx', /^Keene, Texas, /],
  ['taquara rs', /^Taquara, Rio Grande do Sul, /],
  ['lavras - MG', /^Lavras, Minas Gerais, /],
  ['cooranbong nsw', /^Cooranbong, New South Wales, /],
  ['london uk', /^London, England, /],
  ['porto', /^Porto, .+, Portugal$/],
  ['new york', /^New York City, /],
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

test.each([
  ['london', { timeZone: 'America/Toronto' }, /^London, Ontario, /],
  ['london', { timeZone: 'Europe/Paris' }, /^London, England, /],
  ['london', { timeZone: 'UTC' }, /^London, England, /],
  ['santarem', { timeZone: 'Europe/Lisbon' }, /, Portugal$/],
  ['santarem', { timeZone: 'America/Sao_Paulo' }, /, Brazil$/],
  ['paris', { lat: 33.5, lng: -95.6 }, /^Paris, Texas, /],
])('"%s" for a camp at %j is the nearby town', async (q, details, label) => {
  const { camp, organizer } = await createCamp(server, details);
  expect((await organizer.items(`/places?q=${q}&campId=${camp.id}`))[0].label).toMatch(label);
});
