import { UserFacingError } from 'domain/errors';
import { renderReportCsv } from 'domain/report/renderReportCsv';
import { renderReportHtml } from 'domain/report/renderReportHtml';
import { PAGE_MARGIN_POINTS } from 'domain/report/reportStyles';
import { toIsoDate } from 'utils/time';

/** About 250 pages. A phone lays out the whole PDF in memory. */
export const MAX_PDF_DOSE_COUNT = 10_000;

async function sharePdf({ report, baseName, locale, services }) {
  const html = renderReportHtml(report, locale);
  const file = await services.printer.printToFile({ html, baseName, marginPoints: PAGE_MARGIN_POINTS });
  await services.files.shareFile(file);
}

function shareCsv({ report, baseName, locale, services }) {
  const chunks = renderReportCsv(report, locale);
  return services.files.shareText({ fileName: `${baseName}.csv`, mimeType: 'text/csv', chunks });
}

/** Opens the share sheet with report as a file. format is 'pdf' or 'csv'. It rejects with a UserFacingError. */
export async function shareReport(report, format, { services, locale, logWarning }) {
  const doseCount = report.datedDoses.length;
  if (format === 'pdf' && doseCount > MAX_PDF_DOSE_COUNT) {
    throw new UserFacingError(`${doseCount} doses are too many for a PDF. Choose fewer dates, or CSV.`);
  }

  const baseName = `sincedose-report-${toIsoDate(report.range.firstDay)}-to-${toIsoDate(report.range.lastDay)}`;
  const shareFormat = format === 'pdf' ? sharePdf : shareCsv;
  try {
    await shareFormat({ report, baseName, locale, services });
  } catch (error) {
    logWarning('Sharing a report failed', { doseCount });
    throw new UserFacingError('The report couldn’t be shared. Try again.', { cause: error });
  }
}
