/** The pictures of all languages, by semantic category. */
// prettier-ignore
export const PICTURES_BY_CATEGORY = {
  domesticAnimals: [
    'cat', 'cow', 'dog', 'ewe', 'goat', 'horse', 'mouse', 'pig', 'rabbit',
  ],
  wildMammals: [
    'bat', 'camel', 'chipmunk', 'elephant', 'giraffe', 'hedgehog', 'kangaroo',
    'lion', 'monkey', 'rhinoceros', 'tiger', 'zebra',
  ],
  birds: [
    'duck', 'flamingo', 'owl', 'parrot', 'peacock', 'penguin', 'rooster', 'swan',
  ],
  waterAndGardenAnimals: [
    'butterfly', 'crab', 'crocodile', 'dolphin', 'fish', 'frog', 'honeybee',
    'snail', 'snake', 'turtle',
  ],
  fruit: [
    'banana', 'cherries', 'lemon', 'pear', 'pineapple', 'red-apple',
    'strawberry', 'watermelon',
  ],
  vegetables: [
    'avocado', 'bell-pepper', 'broccoli', 'carrot', 'eggplant', 'onion', 'tomato',
  ],
  meals: [
    'birthday-cake', 'bread', 'butter', 'cheese-wedge', 'chocolate-bar', 'egg',
    'hamburger', 'pizza', 'pretzel', 'soft-ice-cream',
  ],
  travel: [
    'airplane', 'ambulance', 'anchor', 'automobile', 'bicycle', 'bus',
    'helicopter', 'locomotive', 'parachute', 'rocket', 'ship', 'tractor',
  ],
  buildingsAndFurniture: [
    'bathtub', 'bed', 'castle', 'chair', 'church', 'door', 'house', 'key',
    'mirror', 'tent', 'window',
  ],
  household: [
    'basket', 'broom', 'bucket', 'candle', 'kitchen-knife', 'light-bulb',
    'spoon', 'teapot', 'toothbrush',
  ],
  tools: [
    'carpentry-saw', 'fire-extinguisher', 'flashlight', 'hammer', 'ladder',
    'scissors', 'screwdriver',
  ],
  devices: [
    'alarm-clock', 'camera', 'headphone', 'microphone', 'radio', 'telephone',
    'television',
  ],
  studyAndScience: [
    'abacus', 'compass', 'envelope', 'hourglass-done', 'magnet', 'microscope',
    'open-book', 'pencil', 'stethoscope', 'syringe', 'telescope', 'thermometer',
  ],
  clothesAndAccessories: [
    'crown', 'dress', 'jeans', 'luggage', 'mans-shoe', 'ring', 'scarf', 'socks',
    'umbrella', 'womans-hat',
  ],
  music: [
    'accordion', 'bell', 'drum', 'guitar', 'saxophone', 'trumpet', 'violin',
  ],
  skyAndLand: [
    'cloud', 'crescent-moon', 'fire', 'rainbow', 'snow-capped-mountain',
    'snowflake', 'snowman-without-snow', 'star', 'sun', 'volcano',
  ],
  plantsAndFungi: [
    'cactus', 'deciduous-tree', 'four-leaf-clover', 'mushroom', 'palm-tree',
    'rose', 'sunflower', 'tulip',
  ],
  body: [
    'bone', 'ear', 'foot', 'mouth', 'nose', 'raised-hand', 'red-heart', 'tooth',
  ],
  play: [
    'balloon', 'ferris-wheel', 'game-die', 'kite', 'sled', 'soccer-ball',
    'wrapped-gift',
  ],
};

/** Categories in one group are too close in meaning to count as unrelated. */
export const CATEGORY_GROUPS = [
  ['domesticAnimals', 'wildMammals', 'birds', 'waterAndGardenAnimals'],
  ['fruit', 'vegetables', 'meals', 'plantsAndFungi'],
  ['buildingsAndFurniture', 'household', 'tools'],
  ['devices', 'studyAndScience', 'music'],
  ['travel', 'play'],
  ['clothesAndAccessories', 'body'],
  ['skyAndLand'],
];

/**
 * For a picture, the others that its word also fits in some language: they are
 * a kind of it, contain it, or show another sense ("Birne" is a pear and a
 * light bulb). They are never its distractors.
 */
export const OVERLAPPING_PICTURES = {
  automobile: ['ambulance', 'bus'],
  balloon: ['parachute'],
  bell: ['alarm-clock', 'church'],
  bread: ['hamburger', 'pretzel'],
  bucket: ['game-die'],
  candle: ['birthday-cake'],
  carrot: ['snowman-without-snow'],
  'cheese-wedge': ['hamburger', 'pizza'],
  cloud: ['volcano'],
  'crescent-moon': ['tent'],
  'deciduous-tree': ['palm-tree'],
  door: ['castle', 'church', 'house'],
  fire: ['birthday-cake', 'candle', 'fire-extinguisher', 'rocket', 'volcano'],
  fish: ['dolphin'],
  house: ['castle', 'church'],
  pear: ['light-bulb'],
  ring: ['alarm-clock', 'bell', 'telephone'],
  rose: ['flamingo', 'pig', 'tulip'],
  scarf: ['snowman-without-snow'],
  ship: ['rocket'],
  'snow-capped-mountain': ['volcano'],
  'soft-ice-cream': ['snowflake', 'snowman-without-snow'],
  star: ['compass', 'snowflake', 'sun'],
  tomato: ['hamburger', 'pizza'],
  window: ['ambulance', 'automobile', 'bus', 'castle', 'church', 'house'],
  'womans-hat': ['crown', 'snowman-without-snow'],
};
