import de from './de.json';
import en from './en.json';
import es from './es.json';

/** Replaces each text with its placeholders. */
const extractStructure = translation =>
  JSON.stringify(translation, (_, value) =>
    typeof value === 'string' ? String(value.match(/{{\w+}}/g)) : value,
  );

it.each([
  ['German', de],
  ['Spanish', es],
])('has the English keys and placeholders in %s', (_, translation) => {
  expect(extractStructure(translation)).toBe(extractStructure(en));
});
