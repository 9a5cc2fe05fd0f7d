import * as de from './de';
import * as en from './en';
import * as es from './es';

/** Returns each key path, followed by the placeholders of its text. */
const listSignatures = (value, path = '') =>
  typeof value === 'string'
    ? [[path, ...[...new Set(value.match(/{{\w+}}/g))].sort()].join(' ')]
    : Object.entries(value)
        .flatMap(([key, child]) => listSignatures(child, `${path}.${key}`))
        .sort();

it.each([
  ['German', de],
  ['Spanish', es],
])('has the English keys and placeholders in %s', (_, translation) => {
  expect(listSignatures(translation)).toEqual(listSignatures(en));
});
