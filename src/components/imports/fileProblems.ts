import type { ImportProblem, ImportReport } from '@/services/api/schema';

/** Returns the problems other than the date order, which the preview asks as a question. */
export function listFileProblems(report: ImportReport): {
  problems: ImportProblem[];
  totalCount: number;
} {
  const problems = report.problems.filter(
    ({ code }) => code !== 'date_order_required',
  );
  const omittedCount = report.problemCount - report.problems.length;
  return { problems, totalCount: problems.length + omittedCount };
}
