import {EXERCISES} from './registry';
import catalogue from '../../backend/exercises/catalogue.json';
import {getTranslator} from '../src/locales';

// locales.test.js checks that the other languages have the English keys.
const getText = key =>
  getTranslator('en').getResource('en', 'translation', key);

it('lists exactly the exercises of the catalogue', () => {
  expect(Object.keys(EXERCISES).sort()).toEqual(
    catalogue.map(({id}) => id).sort(),
  );
});

describe.each(catalogue)('$id', ({id, metrics}) => {
  it('has a component', () => {
    expect(EXERCISES[id].Component).toEqual(expect.any(Function));
  });

  it('has three steps', () => {
    expect(getText(`${EXERCISES[id].localeKey}.steps`)).toEqual(
      Array(3).fill(expect.any(String)),
    );
  });

  it('summarizes only metrics that the catalogue lists', () => {
    expect(metrics).toEqual(
      expect.arrayContaining(EXERCISES[id].summaryMetrics),
    );
  });

  it('labels the repetition count and each summary metric', () => {
    const {localeKey, summaryMetrics} = EXERCISES[id];

    expect(Object.keys(getText(`${localeKey}.metrics`))).toEqual(
      expect.arrayContaining(['repetitionCount', ...summaryMetrics]),
    );
  });
});
