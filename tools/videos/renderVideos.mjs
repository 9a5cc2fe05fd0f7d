/**
 * Renders the instruction videos into backend/media/videos. Requires ffmpeg.
 *
 * Usage: npm run render:videos -- [exercise id]...
 */
import {readFile, stat} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';

import {drawTransformed} from 'exercise-core/paced/figure/svg.js';

import {CLIPS} from './clips/index.mjs';
import {encodeClip} from './encodeClip.mjs';
import {FRAME} from './shapes.mjs';

const BACKEND_URL = new URL('../../backend/', import.meta.url);

const mirrorClip = ({durationMs, drawFrame}) => ({
  durationMs,
  drawFrame: timeMs => [
    drawTransformed({x: FRAME.width, scaleX: -1}, drawFrame(timeMs)),
  ],
});

const writeVideo = async (clip, fileName) => {
  const outputPath = fileURLToPath(
    new URL(`media/videos/${fileName}`, BACKEND_URL),
  );
  await encodeClip(clip, outputPath);
  const {size} = await stat(outputPath);
  console.log(
    `${fileName}: ${clip.durationMs / 1000} s, ${Math.round(size / 1000)} kB`,
  );
};

const catalogue = JSON.parse(
  await readFile(new URL('exercises/catalogue.json', BACKEND_URL), 'utf8'),
);
const requestedIds = process.argv.slice(2);
const unknownId = requestedIds.find(id => !Object.hasOwn(CLIPS, id));
if (unknownId !== undefined) {
  throw new Error(
    `Unknown exercise id "${unknownId}". Expected one of: ${Object.keys(CLIPS).join(', ')}.`,
  );
}

const exercises = catalogue.filter(
  ({id}) => requestedIds.length === 0 || requestedIds.includes(id),
);
for (const {id, discipline} of exercises) {
  await writeVideo(CLIPS[id], `${id}.mp4`);
  if (discipline === 'motor') {
    await writeVideo(mirrorClip(CLIPS[id]), `${id}-left.mp4`);
  }
}
