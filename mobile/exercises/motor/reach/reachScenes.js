const SCENES = [
  {name: 'orchard', tone: 'motor', object: 'red-apple', target: 'basket'},
  {name: 'post', tone: 'cognitive', object: 'envelope', target: 'postbox'},
  {name: 'garden', tone: 'success', object: 'honeybee', target: 'tulip'},
  {name: 'door', tone: 'primary', object: 'key', target: 'locked'},
  {name: 'shop', tone: 'warning', object: 'coin', target: 'purse'},
  {name: 'pitch', tone: 'success', object: 'soccer-ball', target: 'goal-net'},
];

export const getReachScene = roundIndex => SCENES[roundIndex % SCENES.length];
