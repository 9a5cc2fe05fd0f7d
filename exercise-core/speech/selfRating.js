// A fast, unimpaired speaker needs longer to look, speak and tap.
const MIN_RESPONSE_MS = 800;
const MIN_SPEAKING_MS_PER_CHARACTER = 35;

export const CREDIT_BY_RATING = {notYet: 0, almost: 0.5, saidIt: 1};

/** Returns whether a rating after `responseMs` came before anyone could have said `text`. */
export const isPrematureRating = ({text, responseMs}) =>
  responseMs < MIN_RESPONSE_MS + MIN_SPEAKING_MS_PER_CHARACTER * text.length;
