import { noop } from 'es-toolkit/function';
import { v4 as createUuid } from 'uuid';
import {
  buildCardReportDeletion,
  buildCardReportInsert,
  listCardReports,
} from '../database/cardReportRepository';
import type { CardReport } from '../domain/cardReport';
import { cleanCardText } from '../domain/ownCard';
import type { Services } from './services';

/** A report leaves the queue once the server acknowledges it. One failure does not hold up the rest. */
export async function uploadCardReports({ api, database }: Services): Promise<void> {
  const reports = await listCardReports(database);
  await Promise.all(
    reports.map(async report => {
      await api.request('post', '/card-reports', { body: report });
      await database.commitStatements(buildCardReportDeletion(report.id));
    }),
  );
}

/** Resolves once `report` is queued. A failed upload is retried on reconnect and on foreground. */
export async function submitCardReport(
  services: Services,
  report: Omit<CardReport, 'id'>,
): Promise<void> {
  await services.database.commitStatements(
    buildCardReportInsert({ ...report, id: createUuid(), comment: cleanCardText(report.comment) }),
  );
  uploadCardReports(services).catch(noop);
}
