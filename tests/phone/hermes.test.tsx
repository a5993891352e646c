import { expect, jest, test } from '@jest/globals';

jest.mock('@/app/index', () => ({ App: () => null }));

test('French counts nought as one, on an engine with no plural rules', () => {
  delete Intl.PluralRules;
  jest.requireActual('@/index');
  const { i18n } = jest.requireActual('@/locales');
  expect([0, 2].map((count) => i18n.t('common.age', { lng: 'fr', count }))).toEqual(['0 an', '2 ans']);
});
