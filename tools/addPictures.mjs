/**
 * Copies Fluent Emoji Flat pictures into a set under mobile/assets/pictures,
 * so that the app bundles only those that it uses.
 *
 * Usage: npm run add-pictures -- <set> <picture name>...
 */
import {readFile, writeFile} from 'node:fs/promises';

import {icons as collection} from '@iconify-json/fluent-emoji-flat';

const [setName, ...pictureNames] = process.argv.slice(2);
const setUrl = new URL(
  `../mobile/assets/pictures/${setName}.json`,
  import.meta.url,
);
const pictures = JSON.parse(await readFile(setUrl, 'utf8'));

for (const name of pictureNames) {
  if (!(name in collection.icons)) {
    throw new Error(`Fluent Emoji Flat has no picture named "${name}".`);
  }
  // react-native-svg rejects a gradient offset without a leading zero.
  pictures[name] = collection.icons[name].body.replaceAll(
    'offset=".',
    'offset="0.',
  );
}

const sortedNames = Object.keys(pictures).sort();
await writeFile(setUrl, `${JSON.stringify(pictures, sortedNames, 2)}\n`);
