import { listReportDetails, type ReportDetails } from '@/db/queries/fieldReports';
import { listSelectedTasks, type SelectedTask } from '@/db/queries/figures';
import { listUsers } from '@/db/queries/members';
import { countPeriodReports, matchPeriodReports } from '@/db/queries/pdfReport';
import type { Project } from '@/db/types';
import { getCutoff, type Period } from '@/domain/period';

import { loadProjectEvidence, type ProjectEvidence } from '../evaluation/projectEvidence';
import { loadProjectFigures, type ProjectFigures } from '../evaluation/projectFigures';
import { loadAllRouteEvidence, type RouteEvidence } from '../evaluation/routeEvidence';
import type { SlicedReader } from '../evaluation/slicedReader';
import { loadNetworkDrawing, type NetworkDrawing } from './networkDrawing';

/** These bound the PDF's memory use; it names what they leave to the ZIP. */
export const PDF_LIMITS = { tableRowCount: 200, reportCount: 150, photoCount: 90 };

export interface ChartImage {
  title: string;
  note?: string;
  dataUri: string;
}

export interface PdfData {
  project: Project;
  figures: ProjectFigures;
  evidence: ProjectEvidence;
  routes: RouteEvidence[];
  network: NetworkDrawing | null;
  overdueTasks: SelectedTask[];
  /** The period's latest reports, newest first. */
  reports: ReportDetails[];
  periodTotals: { reportCount: number; photoCount: number };
  userNames: Map<string, string>;
  routeNames: Map<string, string>;
}

export interface PdfContent extends PdfData {
  authorName: string;
  createdAt: Date;
  charts: ChartImage[];
  /** A data URI by document id, or null if the image is unavailable. Omitted photos are absent. */
  photoImages: Map<string, string | null>;
}

export async function loadPdfData(
  reader: SlicedReader,
  project: Project,
  period: Period,
): Promise<PdfData> {
  const cutoff = getCutoff(period.end);
  const routes = await loadAllRouteEvidence(reader, project, cutoff.before);
  const users = await reader.runQuery(listUsers);
  return {
    project,
    routes,
    evidence: await loadProjectEvidence(reader, project, cutoff.before),
    figures: await loadProjectFigures(reader, project.id, period),
    network: await loadNetworkDrawing(reader, project.id, routes, cutoff.before),
    overdueTasks: await reader.runQuery((db) =>
      listSelectedTasks(db, project.id, cutoff, { isOverdue: true }, PDF_LIMITS.tableRowCount),
    ),
    reports: await reader.runQuery((db) =>
      listReportDetails(db, matchPeriodReports(project.id, period), PDF_LIMITS.reportCount),
    ),
    periodTotals: await reader.runQuery((db) => countPeriodReports(db, project.id, period)),
    routeNames: new Map(routes.map(({ id, name }) => [id, name])),
    userNames: new Map(users.map(({ id, displayName }) => [id, displayName])),
  };
}
