import PictureTile from './PictureTile';

export const EXERCISE_PICTURES = {
  'target-tapping': 'bubbles',
  'path-tracing': 'pencil',
  'reach-and-drag': 'basket',
  'table-slides': 'raised-back-of-hand',
  'mirror-therapy': 'mirror',
  'seated-marching': 'running-shoe',
  'knee-extension': 'leg',
  'sit-to-stand': 'chair',
  'visual-scanning': 'magnifying-glass-tilted-left',
  'go-no-go': 'vertical-traffic-light',
  'memory-cards': 'puzzle-piece',
  'sequence-recall': 'light-bulb',
  'read-aloud': 'open-book',
  'picture-naming': 'teapot',
  'word-picture-matching': 'framed-picture',
};

/** An exercise's picture, tinted by its discipline. */
const ExerciseTile = ({exercise, size = 44}) => (
  <PictureTile
    name={EXERCISE_PICTURES[exercise.id]}
    tone={exercise.discipline}
    size={size}
  />
);

export default ExerciseTile;
