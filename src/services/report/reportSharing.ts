import { trackEvent } from '../analytics';
import type { Services } from '../services';
import type { ReportContent } from './reportContent';
import { renderReportHtml } from './reportHtml';

/** Prints `content` to a PDF and opens the share sheet. */
export async function shareReport(services: Services, content: ReportContent): Promise<void> {
  await services.shareGateway.sharePdf(content.baseName, renderReportHtml(content));
  trackEvent(services, 'report_shared');
}
