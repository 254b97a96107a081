import { create as createHttpClient } from 'axios';
import * as z from 'zod';

import { createDisplayNameCache } from 'services/createDisplayNameCache';

const RXNORM_BASE_URL = 'https://rxnav.nlm.nih.gov/REST';
const SEARCH_TIMEOUT_MS = 8000;
/** The display names are about 28,000 strings. Search by whole name works while they download. */
const DISPLAY_NAMES_TIMEOUT_MS = 30_000;

// RxNorm leaves out an empty field or sends it as null.
const conceptSchema = z.object({ rxcui: z.string(), name: z.string().min(1), synonym: z.string().nullish() });
const conceptGroupSchema = z.object({ conceptProperties: z.array(conceptSchema).nullish() });
const drugsSchema = z.object({ drugGroup: z.object({ conceptGroup: z.array(conceptGroupSchema).nullish() }) });
const displayNamesSchema = z.object({ displayTermsList: z.object({ term: z.array(z.string()).min(1) }) });

/** Creates the DrugSearch service. A call rejects on a timeout, a status other than 200, or a body of another shape. */
export function createRxNormDrugSearch({ storage, baseUrl = RXNORM_BASE_URL }) {
  const client = createHttpClient({
    baseURL: baseUrl,
    timeout: SEARCH_TIMEOUT_MS,
    // React Native stores and sends cookies by default.
    withCredentials: false,
    // Keeps the searched names out of Android's HTTP disk cache.
    headers: { 'Cache-Control': 'no-store' },
    validateStatus: (status) => status === 200,
  });

  async function downloadDisplayNames() {
    const response = await client.get('/displaynames.json', { timeout: DISPLAY_NAMES_TIMEOUT_MS });
    return displayNamesSchema.parse(response.data).displayTermsList.term;
  }

  return {
    /** Resolves with the ingredient and brand names that findConcepts accepts. */
    loadDisplayNames: createDisplayNameCache({ storage, downloadDisplayNames }).loadDisplayNames,

    /** Resolves with the unranked products of a whole name, as [{ rxcui, name, synonym }]. signal cancels it. */
    async findConcepts(name, { signal } = {}) {
      const response = await client.get('/drugs.json', { params: { name }, signal });
      const conceptGroups = drugsSchema.parse(response.data).drugGroup.conceptGroup ?? [];
      return conceptGroups.flatMap((group) => group.conceptProperties ?? []);
    },
  };
}
