/**
 * Renders the instruction videos into backend/media/videos. Requires ffmpeg.
 *
 * Usage: npm run render:videos -- [exercise id]...
 */
import {stat} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';

import {CLIPS} from './clips/index.mjs';
import {encodeClip} from './encodeClip.mjs';

const OUTPUT_DIRECTORY = new URL(
  '../../backend/media/videos/',
  import.meta.url,
);

const requestedIds = process.argv.slice(2);
const unknownId = requestedIds.find(id => !Object.hasOwn(CLIPS, id));
if (unknownId !== undefined) {
  throw new Error(
    `Unknown exercise id "${unknownId}". Expected one of: ${Object.keys(CLIPS).join(', ')}.`,
  );
}

for (const id of requestedIds.length > 0 ? requestedIds : Object.keys(CLIPS)) {
  const outputPath = fileURLToPath(new URL(`${id}.mp4`, OUTPUT_DIRECTORY));
  await encodeClip(CLIPS[id], outputPath);
  const {size} = await stat(outputPath);
  console.log(
    `${id}: ${CLIPS[id].durationMs / 1000} s, ${Math.round(size / 1000)} kB`,
  );
}
