/**
 * A tone is a `foreground` for text on its `background` (7:1 or more), and a
 * `solid` for bars, rings and other shapes.
 */
const createTone = (foreground, background, solid) => ({
  foreground,
  background,
  solid,
});

const ACCENT = '#FFC24B';

// From no pain to the worst. The scale also grows in size, so colour is not its only cue.
const PAIN_SCALE = [
  '#2BC048',
  '#3CC02B',
  '#5EC02B',
  '#83C02B',
  '#A8C02B',
  '#C0B62B',
  '#C4922D',
  '#C46D2D',
  '#B8412A',
  '#AE2B2B',
  '#A12222',
];

export const lightColors = {
  background: '#F6F5FA',
  surface: '#FFFFFF',
  text: '#1B1830',
  secondaryText: '#4F4B66',
  divider: '#E4E1EE',
  outline: '#85819C',
  selectedSegment: '#FFFFFF',
  primary: '#5B34D6',
  onPrimary: '#FFFFFF',
  link: '#5B34D6',
  hero: '#5B34D6',
  onHero: '#FFFFFF',
  heroTrack: '#7C5DDE',
  heroButtonText: '#3B1F9E',
  accent: ACCENT,
  scrim: 'rgba(19, 17, 28, 0.55)',
  painScale: PAIN_SCALE,
};

export const darkColors = {
  ...lightColors,
  background: '#13111C',
  surface: '#1E1B2B',
  text: '#F3F1FA',
  secondaryText: '#BDB8D3',
  divider: '#302C44',
  outline: '#7D7896',
  selectedSegment: '#4F4580',
  primary: '#BBA6FF',
  onPrimary: '#1B0F47',
  link: '#BBA6FF',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const lightTones = {
  primary: createTone('#3B1F9E', '#ECE7FC', '#5B34D6'),
  motor: createTone('#06574F', '#DAF3EE', '#11968A'),
  cognitive: createTone('#17479E', '#E0EBFD', '#2F62C6'),
  information: createTone('#17479E', '#E0EBFD', '#2F62C6'),
  speech: createTone('#8F1D4E', '#FDE4EE', '#D0467F'),
  success: createTone('#12592D', '#DFF4E5', '#1E8E4A'),
  warning: createTone('#714200', '#FFF0D1', '#C77700'),
  error: createTone('#931A1A', '#FDE5E3', '#C62F2F'),
  neutral: createTone('#1B1830', '#E4E1EE', '#85819C'),
};

export const darkTones = {
  primary: createTone('#DDD2FF', '#33276B', '#BBA6FF'),
  motor: createTone('#8FE3D5', '#123A36', '#3CC4B2'),
  cognitive: createTone('#AECBFF', '#172C52', '#6C9BF2'),
  information: createTone('#AECBFF', '#172C52', '#6C9BF2'),
  speech: createTone('#FFB3D0', '#4A1830', '#EE7AA9'),
  success: createTone('#9BE3B0', '#15361F', '#4CC277'),
  warning: createTone('#FFD58A', '#402C08', '#F0A935'),
  error: createTone('#FFB4AC', '#4A1715', '#F2766B'),
  neutral: createTone('#F3F1FA', '#302C44', '#7D7896'),
};
