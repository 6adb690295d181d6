import { findLanguage, getTranslator, LANGUAGES } from '../../src/i18n/i18n';
import { resources } from '../../src/i18n/resources';

function flattenStrings(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flattenStrings(child, [...path, key]),
      );
}

function listStrings(language) {
  return flattenStrings(resources[language].translation);
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listStrings(language).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}|<\/?\w+>/g))].sort(),
    ]),
  );
}

describe.each(LANGUAGES.map(({ id }) => id))('%s', language => {
  it('has the English keys with the same placeholders', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('has no empty string', () => {
    expect(listStrings(language).filter(([, text]) => !text.trim())).toEqual(
      [],
    );
  });

  // For a count of 1 in Chinese, Japanese and Korean, i18next selects `_other`
  // with Intl.PluralRules and `_one` without it.
  it('has exactly the forms one and other of every plural', () => {
    const pluralKeys = listStrings(language)
      .map(([key]) => key)
      .filter(key => /_(zero|one|two|few|many|other)$/.test(key));

    const expectedKeys = pluralKeys.flatMap(key =>
      ['_one', '_other'].map(suffix => key.replace(/_[a-z]+$/, suffix)),
    );

    expect(new Set(pluralKeys)).toEqual(new Set(expectedKeys));
  });
});

// The notification banner's wording is a fixed product requirement.
it('has typographic apostrophes in all English text but the notification banner', () => {
  const keys = listStrings('en')
    .filter(([, text]) => text.includes("'"))
    .map(([key]) => key);

  expect(keys).toEqual(['schedule.banner.notificationsOff']);
});

describe('getTranslator', () => {
  it.each([
    ['en', 1, '1 day'],
    ['en', 2, '2 days'],
    ['de', 2, '2 Tage'],
    ['es', 1, '1 día'],
    ['ja', 1, '1日'],
    ['ko', 1, '1일'],
    ['zh-Hans', 1, '1天'],
    ['zh-Hant', 2, '2天'],
  ])(
    'selects the %s plural of %i without Intl.PluralRules',
    (language, count, expected) => {
      expect(getTranslator(language)('format.short.day', { count })).toBe(
        expected,
      );
    },
  );

  it.each(['<b>R&D</b>', '$t(common.save)', '{{second}}', "$& $' $1"])(
    'interpolates %s as plain text',
    text => {
      expect(
        getTranslator('en')('format.listEnd', { first: text, second: 'b' }),
      ).toBe(`${text} and b`);
    },
  );
});

describe('findLanguage', () => {
  it.each([
    [[{ languageCode: 'de', countryCode: 'AT' }], 'de'],
    [[{ languageCode: 'zh', countryCode: 'CN' }], 'zh-Hans'],
    [[{ languageCode: 'zh', countryCode: 'TW' }], 'zh-Hant'],
    [[{ languageCode: 'zh', countryCode: 'HK' }], 'zh-Hant'],
    [[{ languageCode: 'zh', countryCode: 'MO' }], 'zh-Hant'],
    [
      [{ languageCode: 'zh', scriptCode: 'Hans', countryCode: 'HK' }],
      'zh-Hans',
    ],
    [
      [{ languageCode: 'zh', scriptCode: 'Hant', countryCode: 'US' }],
      'zh-Hant',
    ],
    [[{ languageCode: 'fr' }, { languageCode: 'ja' }], 'ja'],
    [[{ languageCode: 'fr' }], 'en'],
    [[], 'en'],
  ])('maps %j to %s', (deviceLocales, expected) => {
    expect(findLanguage(deviceLocales)).toBe(expected);
  });
});
