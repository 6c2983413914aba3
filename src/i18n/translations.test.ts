import * as en from './translations/en';
import * as es from './translations/es';

const flattenCatalog = (catalog: object, prefix = ''): [string, string][] =>
  Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalog(value, `${prefix}${key}.`),
  );

const english = new Map(flattenCatalog(en));
const spanish = new Map(flattenCatalog(es));

// Spanish has a plural form for millions that English lacks.
const listKeys = (catalog: Map<string, string>) =>
  [...catalog.keys()].filter(key => !key.endsWith('_many')).sort();

// A singular form may spell out its count.
const listVariables = (text = '') =>
  [...new Set(text.match(/\{\{(?!count\}\})[^}]+\}\}/g))].sort();

test('English and Spanish have the same keys', () => {
  expect(listKeys(spanish)).toEqual(listKeys(english));
});

test('each Spanish text uses the variables of its English text', () => {
  const mismatchedKeys = listKeys(english).filter(
    key =>
      listVariables(english.get(key)).join() !==
      listVariables(spanish.get(key)).join(),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('no text is empty', () => {
  const emptyEntries = [...english, ...spanish].filter(
    ([, text]) => !text.trim(),
  );

  expect(emptyEntries).toEqual([]);
});
