/** @jest-environment node */

import { once } from 'node:events';
import { createServer } from 'node:http';

import { createRxNormDrugSearch } from 'services/createRxNormDrugSearch';
import { NOW } from 'test/builders';
import { createFakeStorage } from 'test/fakes/createFakeStorage';
import { DAY_MS } from 'utils/time';

const CONCEPT = { rxcui: '310965', name: 'ibuprofen 200 MG Oral Tablet', synonym: '' };

let server;
let requestedUrls;
let handleRequest;
let storage;

function respondWith(body, status = 200) {
  handleRequest = (response) => response.writeHead(status).end(JSON.stringify(body));
}

function respondWithNames(names) {
  respondWith({ displayTermsList: { term: names } });
}

/** Each call simulates a launch on the same storage. */
function createDrugSearch() {
  return createRxNormDrugSearch({ storage, baseUrl: `http://127.0.0.1:${server.address().port}/REST` });
}

function setDaysSinceStart(dayCount) {
  jest.spyOn(Date, 'now').mockReturnValue(NOW + dayCount * DAY_MS);
}

beforeEach(async () => {
  requestedUrls = [];
  handleRequest = () => {};
  storage = createFakeStorage();
  setDaysSinceStart(0);
  server = createServer((request, response) => {
    requestedUrls.push(new URL(request.url, 'http://127.0.0.1'));
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

describe('findConcepts', () => {
  it('returns the concepts of every group that has some', async () => {
    respondWith({ drugGroup: { conceptGroup: [{ tty: 'BPCK' }, { tty: 'SCD', conceptProperties: [CONCEPT] }] } });

    expect(await createDrugSearch().findConcepts('ibuprofen')).toEqual([CONCEPT]);
  });

  it('returns no concepts for a name without a match', async () => {
    respondWith({ drugGroup: { name: null } });

    expect(await createDrugSearch().findConcepts('zzzqqq')).toEqual([]);
  });

  it('sends the name as the only parameter, whatever characters it holds', async () => {
    const name = 'cold & flu / 5% + #1?';
    respondWith({ drugGroup: { name: null } });

    await createDrugSearch().findConcepts(name);

    expect(requestedUrls[0].pathname).toBe('/REST/drugs.json');
    expect([...requestedUrls[0].searchParams]).toEqual([['name', name]]);
  });

  it.each([203, 403, 500])('rejects on status %i', async (status) => {
    respondWith({ drugGroup: { name: null } }, status);

    await expect(createDrugSearch().findConcepts('ibuprofen')).rejects.toMatchObject({ status });
  });

  it('rejects the page of a captive portal', async () => {
    handleRequest = (response) => response.end('<html>Sign in</html>');

    await expect(createDrugSearch().findConcepts('ibuprofen')).rejects.toMatchObject({ name: 'ZodError' });
  });

  it('rejects when its signal aborts', async () => {
    const controller = new AbortController();
    handleRequest = () => controller.abort();

    const request = createDrugSearch().findConcepts('ibuprofen', { signal: controller.signal });

    await expect(request).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });

  it('rejects after 8 seconds without a response', async () => {
    await expect(createDrugSearch().findConcepts('ibuprofen')).rejects.toThrow('timeout of 8000ms exceeded');
  });
});

describe('loadDisplayNames', () => {
  beforeEach(() => respondWithNames(['advil']));

  it('downloads once for concurrent calls', async () => {
    const { loadDisplayNames } = createDrugSearch();

    expect(await Promise.all([loadDisplayNames(), loadDisplayNames()])).toEqual([['advil'], ['advil']]);
    expect(requestedUrls.map((url) => url.pathname)).toEqual(['/REST/displaynames.json']);
  });

  it.each([
    [29, ['advil']],
    [30, ['aleve']],
  ])('at a launch %i days after the download returns %j', async (dayCount, expectedNames) => {
    await createDrugSearch().loadDisplayNames();
    respondWithNames(['aleve']);
    setDaysSinceStart(dayCount);

    expect(await createDrugSearch().loadDisplayNames()).toEqual(expectedNames);
  });

  it('returns the expired list when the download fails', async () => {
    await createDrugSearch().loadDisplayNames();
    respondWith({}, 500);
    setDaysSinceStart(31);

    expect(await createDrugSearch().loadDisplayNames()).toEqual(['advil']);
  });

  it('downloads again after a failed first download', async () => {
    const { loadDisplayNames } = createDrugSearch();
    respondWith({}, 500);
    await expect(loadDisplayNames()).rejects.toMatchObject({ status: 500 });

    respondWithNames(['advil']);

    expect(await loadDisplayNames()).toEqual(['advil']);
  });

  it('returns the list when storage fails', async () => {
    storage.failWhen(() => true);

    expect(await createDrugSearch().loadDisplayNames()).toEqual(['advil']);
  });

  it('does not store a list that Android could not read back', async () => {
    respondWithNames(Array(2100).fill('x'.repeat(1000)));

    expect(await createDrugSearch().loadDisplayNames()).toHaveLength(2100);
    expect(storage.listDiskEntries()).toEqual([]);
  });
});
