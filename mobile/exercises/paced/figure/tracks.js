/**
 * A scene's kinematics are solved once into tracks of samples, so that a frame
 * costs the UI thread only an interpolation for each layer.
 */
import {range} from 'd3-array';

const INTERVAL_COUNT = 40;
const SAMPLES_PER_REPETITION = INTERVAL_COUNT + 1;
// Marching alternates the legs, so a track covers two repetitions.
const REPETITION_COUNT = 2;

/** Returns each layer of `scene` as {part, track}. */
export const buildTracks = scene => {
  const frames = range(REPETITION_COUNT).flatMap(repetitionIndex =>
    range(SAMPLES_PER_REPETITION).map(index =>
      scene.listLayers({extent: index / INTERVAL_COUNT, repetitionIndex}),
    ),
  );
  return frames[0].map(({part}, layerIndex) => {
    const transforms = frames.map(layers => layers[layerIndex].transform);
    const track = {
      x: transforms.map(({x}) => x),
      y: transforms.map(({y}) => y),
      angle: transforms.map(({angle}) => angle),
      scaleY: transforms.map(({scaleY = 1}) => scaleY),
    };
    return {part, track};
  });
};

/** Returns the fractional index in a track of a position from getPacedPosition. */
export const getSampleIndex = ({extent, repetitionIndex}) => {
  'worklet';
  const firstIndex =
    (repetitionIndex % REPETITION_COUNT) * SAMPLES_PER_REPETITION;
  return firstIndex + extent * INTERVAL_COUNT;
};

export const interpolateSamples = (samples, sampleIndex) => {
  'worklet';
  const previous = samples[Math.floor(sampleIndex)];
  const next = samples[Math.ceil(sampleIndex)];
  return previous + (next - previous) * (sampleIndex % 1);
};
