import {bisector, max, pairs, range, sum} from 'd3-array';
import FFT from 'fft.js';

import {computeDistance} from '../geometry.js';

const PADDING_LEVEL = 4;
const MAX_CUTOFF_FREQUENCY_HZ = 10;
const AMPLITUDE_THRESHOLD = 0.05;

const timeBisector = bisector(sample => sample.timeMs);

const interpolatePosition = (samples, timeMs) => {
  const index = timeBisector.left(samples, timeMs, 1, samples.length - 1);
  const [from, to] = [samples[index - 1], samples[index]];
  const intervalMs = to.timeMs - from.timeMs;
  const share = intervalMs > 0 ? (timeMs - from.timeMs) / intervalMs : 1;
  const interpolateCoordinate = (start = 0, end = 0) =>
    start + share * (end - start);
  return {
    x: interpolateCoordinate(from.x, to.x),
    y: interpolateCoordinate(from.y, to.y),
    z: interpolateCoordinate(from.z, to.z),
  };
};

/** Returns speeds at a uniform `sampleRateHz` for two or more `samples` of {x, y, z?, timeMs}. */
export const computeSpeedProfile = (samples, sampleRateHz) => {
  const startMs = samples[0].timeMs;
  const intervalMs = 1000 / sampleRateHz;
  const positionCount =
    Math.floor((samples.at(-1).timeMs - startMs) / intervalMs) + 1;
  const positions = range(positionCount).map(index =>
    interpolatePosition(samples, startMs + index * intervalMs),
  );
  return pairs(
    positions,
    (from, to) => computeDistance(from, to) * sampleRateHz,
  );
};

/** Returns the DFT magnitudes from 0 Hz to MAX_CUTOFF_FREQUENCY_HZ. */
const computeMagnitudes = (signal, sampleRateHz) => {
  const length = 2 ** (Math.ceil(Math.log2(signal.length)) + PADDING_LEVEL);
  const fft = new FFT(length);
  const spectrum = fft.createComplexArray();
  fft.realTransform(
    spectrum,
    Array.from({length}, (_, index) => signal[index] ?? 0),
  );
  const lastBin = Math.min(
    Math.floor((MAX_CUTOFF_FREQUENCY_HZ * length) / sampleRateHz),
    length / 2,
  );
  return range(lastBin + 1).map(bin =>
    Math.hypot(spectrum[2 * bin], spectrum[2 * bin + 1]),
  );
};

/**
 * Returns the spectral arc length of `speedProfile` (Balasubramanian et al.,
 * 2015), or null if nothing moves. Closer to 0 is smoother.
 */
export const computeSparc = (speedProfile, sampleRateHz) => {
  if (!speedProfile.some(speed => speed > 0)) {
    return null;
  }
  const magnitudes = computeMagnitudes(speedProfile, sampleRateHz);
  const maxMagnitude = max(magnitudes);
  const normalizedMagnitudes = magnitudes.map(
    magnitude => magnitude / maxMagnitude,
  );
  const cutoffBin = normalizedMagnitudes.findLastIndex(
    magnitude => magnitude >= AMPLITUDE_THRESHOLD,
  );
  return -sum(
    pairs(normalizedMagnitudes.slice(0, cutoffBin + 1), (previous, magnitude) =>
      Math.hypot(1 / cutoffBin, magnitude - previous),
    ),
  );
};
