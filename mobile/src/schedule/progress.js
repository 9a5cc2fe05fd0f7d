import {groups, range, sum} from 'd3-array';

import {addDays, getWeekdayIndex} from './dates';
import {WEEKDAY_INDEXES} from './dueItems';
import {convertToMinutes} from '../therapy/sessions';

const buildWeek = (sessions, startDate) => {
  const days = WEEKDAY_INDEXES.map(weekdayIndex => {
    const localDate = addDays(startDate, weekdayIndex);
    const daySessions = sessions.filter(
      session => session.localDate === localDate,
    );
    return {
      localDate,
      minutes: convertToMinutes(
        sum(daySessions, session => session.durationSec),
      ),
      repetitionCount: sum(
        daySessions,
        session => session.metrics.repetitionCount,
      ),
    };
  });
  return {
    startDate,
    days,
    // The sum of rounded days, so that the figures on screen add up.
    minutes: sum(days, day => day.minutes),
    repetitionCount: sum(days, day => day.repetitionCount),
  };
};

/** Returns `weekCount` weeks from Monday to Sunday. The last one holds `today`. */
export const listWeeks = (sessions, today, weekCount) => {
  const monday = addDays(today, -getWeekdayIndex(today));
  return range(1 - weekCount, 1).map(weekOffset =>
    buildWeek(sessions, addDays(monday, 7 * weekOffset)),
  );
};

/** Returns the minutes of the last of `weeks`, less those of the week before up to the same weekday. */
export const computeWeeklyGain = (weeks, today) => {
  const [previousMinutes, minutes] = weeks
    .slice(-2)
    .map(({days}) =>
      sum(days.slice(0, getWeekdayIndex(today) + 1), day => day.minutes),
    );
  return minutes - previousMinutes;
};

/**
 * Returns {key, exerciseId, device, sessions} for each exercise and device,
 * the most recently played first. `sessions` is ordered oldest first.
 */
export const listScoreSeries = sessions =>
  groups(
    sessions.filter(session => 'score' in session.metrics).reverse(),
    session => `${session.exerciseId}/${session.device}`,
  ).map(([key, seriesSessions]) => ({
    key,
    exerciseId: seriesSessions[0].exerciseId,
    device: seriesSessions[0].device,
    sessions: seriesSessions.reverse(),
  }));

/** Compares the first and the last of a series' `sessions`. `trend` is single, up, same or down. */
export const summarizeScores = sessions => {
  const [first, last] = [sessions[0], sessions.at(-1)];
  const firstScore = Math.round(first.metrics.score);
  const lastScore = Math.round(last.metrics.score);
  const direction = lastScore > firstScore ? 'up' : 'down';
  const comparison = lastScore === firstScore ? 'same' : direction;
  return {
    trend: sessions.length === 1 ? 'single' : comparison,
    firstScore,
    lastScore,
    firstLevel: first.level,
    lastLevel: last.level,
  };
};
