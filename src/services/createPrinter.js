import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

// Page sizes in whole points, because Android takes integers.
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'PH', 'PR'];

export function createPrinter() {
  return {
    /**
     * Prints html to a PDF in the cache directory. Resolves with the argument of files.shareFile.
     * Android takes its margins only from an @page rule, so html must have one that sets marginPoints.
     */
    async printToFile({ html, baseName, marginPoints }) {
      const [{ regionCode }] = getLocales();
      const { uri } = await printToFileAsync({
        html,
        ...(LETTER_REGION_CODES.includes(regionCode) ? LETTER_SIZE : A4_SIZE),
        margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
        // Left unset, Android's web view follows the system's text size.
        textZoom: 100,
      });
      return { uri, fileName: `${baseName}.pdf`, mimeType: 'application/pdf' };
    },
  };
}
