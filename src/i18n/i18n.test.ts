import { createI18n } from '.';
import * as english from './en';
import * as spanish from './es';

function listPlaceholders(catalog, path = '') {
  if (typeof catalog === 'string')
    return [
      `${path}: ${[...new Set(catalog.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort()}`,
    ];
  return Object.keys(catalog)
    .sort()
    .flatMap((key) => listPlaceholders(catalog[key], `${path}.${key}`));
}

afterEach(() => jest.restoreAllMocks());

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholders(spanish)).toEqual(listPlaceholders(english));
});

it('selects plurals without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = createI18n('es');

  expect([1, 2].map((count) => t('common.time.days', { count }))).toEqual([
    '1 día',
    '2 días',
  ]);
});
