import {PROMPTS_BY_LEVEL as germanPrompts} from './de/prompts.js';
import {WORD_ROWS_BY_LEVEL as germanWordRows} from './de/words.js';
import {PROMPTS_BY_LEVEL as englishPrompts} from './en/prompts.js';
import {WORD_ROWS_BY_LEVEL as englishWordRows} from './en/words.js';
import {PROMPTS_BY_LEVEL as spanishPrompts} from './es/prompts.js';
import {WORD_ROWS_BY_LEVEL as spanishWordRows} from './es/words.js';

/**
 * In `markedText`, "|" ends the first sound. A speech synthesizer mispronounces
 * such a fragment, so the spoken cue is `soundExample`, a word that starts alike.
 */
const parseWordRow = ([picture, markedText, soundExample, meaning]) => ({
  picture,
  text: markedText.replace('|', ''),
  firstSound: markedText.split('|')[0],
  soundExample,
  meaning,
});

const parseWordRows = rowsByLevel =>
  rowsByLevel.map(rows => rows.map(parseWordRow));

/** By language, one array of read-aloud prompts per level. */
export const PROMPTS = {
  en: englishPrompts,
  de: germanPrompts,
  es: spanishPrompts,
};

/** By language, one array of pictured words per level. */
export const WORDS = {
  en: parseWordRows(englishWordRows),
  de: parseWordRows(germanWordRows),
  es: parseWordRows(spanishWordRows),
};
