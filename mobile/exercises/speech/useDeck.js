import {createDeck} from 'exercise-core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

// Rotation remounts the exercise. `random` lasts for the session, so it keys the deck.
const decksByRandom = new WeakMap();

/** Returns the session's deck over the pool of `rules`, in the current language. */
export const useDeck = (rules, {level, random}) => {
  const {i18n} = useTranslation();
  const [deck] = useState(() => {
    if (!decksByRandom.has(random)) {
      const pool = rules.getPool({language: i18n.language, level});
      decksByRandom.set(random, createDeck({pool, random}));
    }
    return decksByRandom.get(random);
  });
  return deck;
};
