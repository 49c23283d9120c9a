import {readFileSync} from 'node:fs';
import {createTranslator} from '../../src/translations/createTranslator';
import {LANGUAGES, pickLanguage} from '../../src/translations/languages';
import {translateStoredText} from '../../src/translations/translateStoredText';
import {matchesIn, sourceOf} from './support/sources';

/** Lists a bundle as [key, text] pairs. An array, such as the month names, is one text. */
const flattenTexts = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string' || Array.isArray(text)
      ? [[prefix + name, text]]
      : flattenTexts(text, `${prefix}${name}.`),
  );

const listEntries = language =>
  LANGUAGES[language].texts.flatMap(texts => flattenTexts(texts));

const listPlaceholders = text =>
  matchesIn(String(text), /{{(.*?)}}/g)
    .sort()
    .join(' | ');

const english = new Map(listEntries('en'));

describe('the source', () => {
  const source = sourceOf('src');
  const keys = new Set(
    [...english.keys()].map(key => key.replace(/_(one|other)$/, '')),
  );

  test('uses no undefined key', () => {
    const usedKeys = matchesIn(source, /\bt\(\s*'([\w.]+)'/g);
    expect(usedKeys).toContain('common.retry');
    expect(usedKeys.filter(key => !keys.has(key))).toEqual([]);
  });

  test('leaves no key unused', () => {
    // A key built at run time, such as `state.${state}`, uses all that it can match.
    const keyPatterns = matchesIn(source, /`(\w+\.[\w.]*\$\{[^`]*)`/g).map(
      template => new RegExp(`^${template.replace(/\$\{[^}]*}/g, '\\w+')}$`),
    );
    expect(
      [...keys].filter(
        key =>
          !source.includes(`'${key}'`) &&
          !keyPatterns.some(pattern => pattern.test(key)),
      ),
    ).toEqual([]);
  });
});

describe.each(Object.keys(LANGUAGES).filter(language => language !== 'en'))(
  'the %s translation',
  language => {
    const entries = listEntries(language);
    const translation = new Map(entries);

    test('has every English key', () => {
      expect([...english].filter(([key]) => !translation.has(key))).toEqual([]);
    });

    test('has no key that English lacks', () => {
      expect(entries.filter(([key]) => !english.has(key))).toEqual([]);
    });

    test('has the placeholders and formats of the English text', () => {
      const mismatches = entries.filter(
        ([key, text]) =>
          listPlaceholders(text) !== listPlaceholders(english.get(key)),
      );
      expect(mismatches).toEqual([]);
    });
  },
);

// In Poppins a danda looks like the digit 1 or the letter I, so "10।" reads as 101.
test('no Hindi text has a danda after a digit, a Latin letter or a placeholder', () => {
  expect(listEntries('hi').filter(([, text]) => /[\w}]।/.test(text))).toEqual(
    [],
  );
});

describe('the Hindi translator', () => {
  const {t} = createTranslator('hi');

  test('formats a date with the Hindi month name', () => {
    expect(t('format.date', {value: '2026-12-05'})).toBe('5 दिसंबर 2026');
  });

  test('formats a time with the Hindi day period', () => {
    expect(t('format.time', {value: '2026-02-01T15:04'})).toBe(
      '1 फ़रवरी 2026, 03:04 अपराह्न',
    );
  });

  test.each([
    ['Earned leave', 'अर्जित अवकाश'],
    ['Computer advance', 'कंप्यूटर अग्रिम'],
    ['Opening balance', 'प्रारंभिक शेष'],
    ['Income tax', 'आयकर'],
  ])('translates the stored text "%s"', (text, expected) => {
    expect(translateStoredText(t, text)).toBe(expected);
  });

  test('leaves stored user input unchanged', () => {
    expect(translateStoredText(t, 'common.save')).toBe('common.save');
  });

  test.each([
    [1, '1 नया उत्तर'],
    [2, '2 नए उत्तर'],
  ])('selects the plural form for a count of %d', (count, expected) => {
    expect(t('submissions.newReplies', {count})).toBe(expected);
  });
});

test.each([
  [['hi', 'en'], 'hi'],
  [['mr', 'hi', 'en'], 'hi'],
  [['en', 'hi'], 'en'],
  [['ta'], 'en'],
])('device languages %j select %s', (deviceLanguages, expected) => {
  expect(pickLanguage(deviceLanguages)).toBe(expected);
});

describe.each(Object.keys(LANGUAGES))('the native projects in %s', language => {
  const readText = path => readFileSync(path, 'utf8');
  const listUsageKeys = path =>
    matchesIn(readText(path), /(NS\w+UsageDescription)/g).sort();

  test('iOS has every usage description', () => {
    expect(
      listUsageKeys(`ios/Sevabahi/${language}.lproj/InfoPlist.strings`),
    ).toEqual(expect.arrayContaining(listUsageKeys('ios/Sevabahi/Info.plist')));
  });

  test('Android lists the locale', () => {
    expect(
      readText('android/app/src/main/res/xml/locale_config.xml'),
    ).toContain(`android:name="${language}"`);
  });
});
