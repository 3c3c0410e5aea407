import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import i18next from 'i18next';
import { resources } from './resources';

const sourceDirectory = join(__dirname, '..');
const PLURAL_SUFFIX = /_(one|other)$/;

function flattenKeys(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenKeys(value, `${prefix}${key}.`)
  );
}

function readAppSource(): string {
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter(
      (path) => /\.tsx?$/.test(path) && !/\.test\.|^testing|^locales/.test(path)
    )
    .map((path) => readFileSync(join(sourceDirectory, path), 'utf8'))
    .join('\n');
}

function listPlaceholders(text = ''): string {
  return [...new Set(text.match(/\{\{\w+\}\}/g))].sort().join();
}

const english = new Map(flattenKeys(resources.en.translation));
const hindi = new Map(flattenKeys(resources.hi.translation));

test('Hindi has exactly the keys of English', () => {
  expect([...hindi.keys()].sort()).toEqual([...english.keys()].sort());
});

test('a translation has the placeholders of its English text', () => {
  const mismatchedKeys = [...english.keys()].filter(
    (key) =>
      !key.endsWith('_one') &&
      listPlaceholders(english.get(key)) !== listPlaceholders(hindi.get(key))
  );

  expect(mismatchedKeys).toEqual([]);
});

test('every key is used, as a literal or through a template literal', () => {
  const source = readAppSource();
  const templates = [...source.matchAll(/`([a-z]+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) =>
      new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '\\w+')}$`)
  );

  const unusedKeys = [...english.keys()]
    .map((key) => key.replace(PLURAL_SUFFIX, ''))
    .filter(
      (key) =>
        !source.includes(`'${key}'`) &&
        !templates.some((template) => template.test(key))
    );

  expect(unusedKeys).toEqual([]);
});

test('plurals work without Intl.PluralRules, as on Hermes', async () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const t = await i18next.createInstance().init({ resources, lng: 'hi' });

  const actual = [1, 2].map((count) => t('errors.attemptsLeft', { count }));

  pluralRules.mockRestore();
  expect(actual).toEqual(['1 कोशिश बाकी है।', '2 कोशिशें बाकी हैं।']);
});
