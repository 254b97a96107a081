export function createFakeDeepLinks() {
  let currentListener = null;
  let pendingUrl = null;

  /** Opens url in the app. As on a phone, only the latest URL is kept while nothing listens. */
  function openUrl(url) {
    pendingUrl = currentListener ? null : url;
    currentListener?.(url);
  }

  return {
    subscribe(listener) {
      currentListener = listener;
      if (pendingUrl) {
        openUrl(pendingUrl);
      }
      return () => {
        currentListener = null;
      };
    },
    openUrl,
  };
}
