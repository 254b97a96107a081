const MIME_TYPE = 'text/html';

/** A page cannot write a PDF, so the file is the HTML document that a phone would print. */
export function createBrowserPrinter() {
  return {
    async printToFile({ html, baseName }) {
      const uri = URL.createObjectURL(new Blob([html], { type: MIME_TYPE }));
      return { uri, fileName: `${baseName}.html`, mimeType: MIME_TYPE };
    },
  };
}
