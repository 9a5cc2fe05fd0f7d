import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {pipeline} from 'node:stream/promises';

import {Resvg} from '@resvg/resvg-js';

import {ICON_FONT_PATH} from './icons.mjs';
import {FRAME} from './shapes.mjs';

const FRAME_RATE_HZ = 30;
const FRAME_SIZE = `${FRAME.width}x${FRAME.height}`;
const FFMPEG_OPTIONS = [
  ['-y', '-loglevel', 'error'],
  ['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', FRAME_SIZE],
  ['-framerate', String(FRAME_RATE_HZ), '-i', 'pipe:0'],
  // Without colour tags, each player guesses a matrix and shifts the hues.
  ['-vf', 'scale=out_color_matrix=bt709,format=yuv420p'],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709'],
  ['-color_trc', 'iec61966-2-1'],
  ['-c:v', 'libx264', '-profile:v', 'main', '-level', '3.1'],
  ['-tune', 'animation', '-crf', '26', '-movflags', '+faststart'],
].flat();

const rasterizeFrame = markup =>
  new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME.width}" height="${FRAME.height}">${markup}</svg>`,
    {font: {loadSystemFonts: false, fontFiles: [ICON_FONT_PATH]}},
  ).render().pixels;

function* generateFrames({durationMs, drawFrame}) {
  const frameCount = Math.round((durationMs * FRAME_RATE_HZ) / 1000);
  let previousMarkup = null;
  let pixels = null;
  for (let index = 0; index < frameCount; index += 1) {
    const markup = drawFrame((1000 * index) / FRAME_RATE_HZ).join('');
    if (markup !== previousMarkup) {
      pixels = rasterizeFrame(markup);
      previousMarkup = markup;
    }
    yield pixels;
  }
}

/** Writes `clip` as an MP4. Its `drawFrame(timeMs)` returns a list of SVG shapes. */
export const encodeClip = async (clip, outputPath) => {
  const ffmpeg = spawn('ffmpeg', [...FFMPEG_OPTIONS, outputPath], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(generateFrames(clip), ffmpeg.stdin),
  ]);
  if (exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${exitCode} for ${outputPath}.`);
  }
};
