// The JSON backup of MedTimer (github.com/Futsch1/medTimer), up to database version 26.

import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import memoize from 'lodash/memoize';

import { UserFacingError } from 'domain/errors';
import { createEventIdFactory } from 'domain/importers/identity';
import { createMedicineIndex } from 'domain/importers/medTimer/createMedicineIndex';
import { readQuantity } from 'domain/importers/medTimer/readQuantity';
import { backupSchema } from 'domain/importers/medTimer/schema';
import { formatCount } from 'utils/text';

const STOCK_EVENT_TYPES = ['OUT_OF_STOCK', 'EXPIRATION_DATE', 'REFILL'];
const UNTAKEN_STATUSES = ['RAISED', 'SKIPPED', 'ACKNOWLEDGED', 'DELETED'];

function classifyEvent({ reminderType, status }) {
  if (STOCK_EVENT_TYPES.includes(reminderType)) {
    return 'stockEvents';
  }
  if (status === 'TAKEN') {
    return 'takenEvents';
  }
  return UNTAKEN_STATUSES.includes(status) ? 'untakenEvents' : 'unknownEvents';
}

function getTakenSeconds(event) {
  return event.processedTimestamp || event.remindedTimestamp;
}

/** The file has no date. Its stock was current one second after the latest event that the user acted on. */
function estimateExportTime(events) {
  const times = events.map((event) => (event.status === 'TAKEN' ? getTakenSeconds(event) : event.processedTimestamp));
  return (max([0, ...times]) + 1) * 1000;
}

function readDoses(takenEvents, medicineIndex) {
  const deriveEventId = createEventIdFactory();
  const readCachedQuantity = memoize(readQuantity, (text, unitName) => JSON.stringify([text, unitName]));

  return takenEvents.map((event) => {
    const { medication, unitName, isRenamed, isAmbiguous } = medicineIndex.resolveEvent(event);
    // remindedTimestamp stays the same when the user corrects the time at which the dose was taken.
    const idSeconds = event.remindedTimestamp > 0 ? event.remindedTimestamp : event.processedTimestamp;
    return {
      id: deriveEventId(['medTimer', 'event', event.medicineName, event.reminderId], idSeconds),
      medicationId: medication.id,
      time: getTakenSeconds(event) * 1000,
      quantity: readCachedQuantity(event.amount, event.stockUnit || unitName),
      noteLines: [event.notes, isRenamed && `Name in MedTimer: ${event.medicineName}`],
      isRenamed,
      isAmbiguous,
    };
  });
}

function listNotices(doses, { unknownEvents, untakenEvents, stockEvents }) {
  const renamedCount = doses.filter((dose) => dose.isRenamed).length;
  const ambiguousCount = doses.filter((dose) => dose.isAmbiguous).length;
  return compact([
    renamedCount > 0 &&
      `${formatCount(renamedCount, 'dose')} logged under an earlier name will use the current one, with the earlier name in the note.`,
    ambiguousCount > 0 &&
      `${formatCount(ambiguousCount, 'dose')} could belong to several medicines with the same name, and will go to the first.`,
    unknownEvents &&
      `${formatCount(unknownEvents.length, 'entry', 'entries')} with an unknown status will be left out.`,
    untakenEvents && `${formatCount(untakenEvents.length, 'skipped or unanswered reminder')} will be left out.`,
    stockEvents &&
      `${formatCount(stockEvents.length, 'past refill, stock alert or expiry alert', 'past refills, stock alerts or expiry alerts')} will be left out.`,
    'Reminder schedules, tags, expiry dates and settings will be left out. Doses will show in this phone’s time zone.',
    'MedTimer has no dose limits, so set yours after the import.',
  ]);
}

function readDraft({ medicines, events }) {
  if (!medicines || !events) {
    throw new UserFacingError(
      `This MedTimer backup has no ${medicines ? 'event' : 'medicine'} data. Back up again with both “Medicine data” and “Event data” ticked.`,
    );
  }
  const { takenEvents = [], ...otherEvents } = groupBy(events.list, classifyEvent);
  const medicineIndex = createMedicineIndex(medicines.list);
  const doses = readDoses(takenEvents, medicineIndex);
  return {
    exportTime: estimateExportTime(events.list),
    medications: medicineIndex.medications,
    doses,
    notices: listNotices(doses, otherEvents),
  };
}

function isSection(section) {
  return section?.version !== undefined && section.list !== undefined;
}

export const MED_TIMER_FORMAT = {
  sourceName: 'MedTimer',
  isRecognized: (parsedJson) => isSection(parsedJson?.medicines) || isSection(parsedJson?.events),
  schema: backupSchema,
  readDraft,
};
