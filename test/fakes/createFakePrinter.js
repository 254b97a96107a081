/** Records the html of each print in printedDocuments. Printing rejects while isFailing is true. */
export function createFakePrinter() {
  const printer = {
    printedDocuments: [],
    isFailing: false,
    async printToFile({ html, baseName }) {
      if (printer.isFailing) {
        throw new Error('Injected failure: callName=printToFile');
      }
      printer.printedDocuments.push(html);
      const uri = `file:///cache/Print/${printer.printedDocuments.length}.pdf`;
      return { uri, fileName: `${baseName}.pdf`, mimeType: 'application/pdf' };
    },
  };
  return printer;
}
