import {sort} from 'd3-array';

const DEVICES = ['tablet', 'headset'];

/**
 * Returns one {device, points, levelChanges} for each device with a value,
 * because a tablet and a headset measure different movements. Points are oldest
 * first. `levelChanges` holds each point whose level differs from the last.
 */
export const buildDeviceSeries = (sessions, getValue) =>
  DEVICES.map(device => {
    const points = sort(
      sessions
        .filter(session => session.device === device)
        .map(session => ({
          timeMs: Date.parse(session.startedAt),
          localDate: session.localDate,
          level: session.level,
          value: getValue(session),
        }))
        .filter(({value}) => value !== undefined),
      point => point.timeMs,
    );
    const levelChanges = points.filter(
      (point, index) => index > 0 && point.level !== points[index - 1].level,
    );
    return {device, points, levelChanges};
  }).filter(({points}) => points.length > 0);
