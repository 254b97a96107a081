import * as Linking from 'expo-linking';

export function createDeepLinks() {
  return {
    /** Calls listener once with each URL, starting with one that arrived earlier. Returns the unsubscribe function. */
    subscribe(listener) {
      function deliverUrl(url) {
        // The module keeps the latest URL, and would return it again after a reload.
        Linking.clearInitialURL();
        listener(url);
      }

      const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
      const pendingUrl = Linking.getLinkingURL();
      if (pendingUrl) {
        deliverUrl(pendingUrl);
      }
      return () => subscription.remove();
    },
  };
}
