// "App data" is everything that a commit stores, as one immutable value. Rules receive it as `data`.

import mapValues from 'lodash/mapValues';

import { createEventSeries, listEvents } from 'domain/eventSeries';
import { preferencesSchema } from 'domain/schemas';

/** The collections that are plain arrays. */
export const LIST_COLLECTIONS = ['medications', 'reminders', 'limitGroups'];

/** The collections that are event series, each with its time field. */
export const SERIES_TIME_FIELDS = { doseEvents: 'takenAt', stockEvents: 'at', tombstones: 'deletedAt' };

/** Creates app data from collections in which every collection is a plain array. An absent one is empty. */
export function createAppData(collections = {}) {
  return {
    ...Object.fromEntries(LIST_COLLECTIONS.map((name) => [name, collections[name] ?? []])),
    ...mapValues(SERIES_TIME_FIELDS, (timeField, name) => createEventSeries(timeField, collections[name])),
    preferences: preferencesSchema.parse(collections.preferences ?? {}),
  };
}

/** The inverse of createAppData. */
export function toCollections(data) {
  return { ...data, ...mapValues(SERIES_TIME_FIELDS, (_, name) => listEvents(data[name])) };
}
