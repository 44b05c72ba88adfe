import { en } from './en';
import { es } from './es';

function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function mapPlaceholders(tree) {
  return Object.fromEntries(
    listEntries(tree).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

test('Spanish has every English string, with the same placeholders', () => {
  expect(mapPlaceholders(es)).toEqual(mapPlaceholders(en));
});

test('no string is empty', () => {
  expect([...listEntries(en), ...listEntries(es)].filter(([, text]) => text.trim() === '')).toEqual(
    [],
  );
});
