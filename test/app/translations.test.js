import en from '../../src/translations/en';
import {matchesIn, sourceOf} from './support/sources';

const pathsOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, text]) =>
    text.constructor === Object
      ? pathsOf(text, `${prefix}${name}.`)
      : prefix + name.replace(/_(one|other)$/, ''),
  );

const keys = new Set(
  en.flatMap(texts => pathsOf(JSON.parse(JSON.stringify(texts)))),
);
const source = sourceOf('src');

test('no key that the app asks for is missing', () => {
  const asked = matchesIn(source, /\bt\(\s*'([\w.]+)'/g);
  expect(asked).toContain('common.retry');
  expect(asked.filter(key => !keys.has(key))).toEqual([]);
});

test('no key is unused', () => {
  // A key built at run time, such as `state.${state}`, uses all that it can match.
  const built = matchesIn(source, /`(\w+\.[\w.]*\$\{[^`]*)`/g).map(
    template => new RegExp(`^${template.replace(/\$\{[^}]*}/g, '\\w+')}$`),
  );
  expect(
    [...keys].filter(
      key =>
        !source.includes(`'${key}'`) &&
        !built.some(pattern => pattern.test(key)),
    ),
  ).toEqual([]);
});
