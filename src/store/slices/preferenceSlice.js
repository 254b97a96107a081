import { preferencesSchema } from 'domain/schemas';
import { toTimestamp } from 'utils/time';

export function createPreferenceSlice({ applyTransition }) {
  function updatePreferences(changes) {
    return applyTransition((data) => ({
      data: { ...data, preferences: preferencesSchema.parse({ ...data.preferences, ...changes }) },
    }));
  }

  return {
    updatePreferences,
    acceptDisclaimer: () => updatePreferences({ disclaimerAcceptedAt: toTimestamp(Date.now()) }),
  };
}
