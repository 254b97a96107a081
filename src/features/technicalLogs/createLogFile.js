import { getLocalDay, toIsoDate } from 'utils/time';

/** Returns the { fileName, mimeType, chunks } to share. system names the operating system and its version. */
export function createLogFile(logEntries, { version, system, now }) {
  const lines = logEntries.map(({ at, level, message }) => `${at} ${level.toUpperCase().padEnd(5)} ${message}\n`);
  return {
    fileName: `sincedose-log-${toIsoDate(getLocalDay(now))}.txt`,
    mimeType: 'text/plain',
    chunks: [`Sincedose ${version} on ${system}\n\n`, lines.join('')],
  };
}
