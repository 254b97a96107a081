import dayjs from 'dayjs';

import { MAX_FUTURE_MS } from 'domain/constants';
import { listEventsBetween } from 'domain/eventSeries';
import { DAY_MS } from 'utils/time';

const TICK_HOURS = [0, 6, 12, 18];

/** Returns where time lies on the timeline, from 0 (24 hours ago) to 1 (now). */
function getPosition(time, now) {
  return Math.min(1, 1 - (now - time) / DAY_MS);
}

export function listTimelineDoses(data, now) {
  return listEventsBetween(data.doseEvents, now - DAY_MS + 1, now + MAX_FUTURE_MS + 1);
}

/** Returns [{ position, doses }]. A dose nearer than minDistance to the marker before it joins that marker. */
export function listTimelineMarkers(doses, now, minDistance) {
  const markers = [];
  for (const dose of doses) {
    const position = getPosition(Date.parse(dose.takenAt), now);
    const previousMarker = markers.at(-1);
    if (previousMarker && position - previousMarker.position < minDistance) {
      previousMarker.doses.push(dose);
    } else {
      markers.push({ position, doses: [dose] });
    }
  }
  return markers;
}

/** Returns [{ time, position }] for each sixth hour of the phone's clock on the timeline. */
export function listTimelineTicks(now) {
  const today = dayjs(now).startOf('day');
  return [today.subtract(1, 'day'), today]
    .flatMap((day) => TICK_HOURS.map((hour) => day.hour(hour).valueOf()))
    .filter((time) => time > now - DAY_MS && time <= now)
    .map((time) => ({ time, position: getPosition(time, now) }));
}
