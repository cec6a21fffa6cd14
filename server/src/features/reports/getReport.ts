import type { Report } from '@gym/contract/reports';
import { getClassReport, getEmployeeHours, getVisitReport } from './activityReports.ts';
import { getEndingMemberships } from './getEndingMemberships.ts';
import { getSalesReport } from './getSalesReport.ts';
import type { ReportScope } from './reportScope.ts';

const LISTED_MEMBERSHIP_COUNT = 20;

export async function getReport(scope: ReportScope): Promise<Report> {
  const [sales, classes, visits, members, employeeHours] = await Promise.all([
    getSalesReport(scope),
    getClassReport(scope),
    getVisitReport(scope),
    getEndingMemberships(scope, LISTED_MEMBERSHIP_COUNT),
    getEmployeeHours(scope),
  ]);
  return {
    sales,
    classes,
    visits,
    employeeHours,
    endingMemberships: { totalCount: members[0]?.totalCount ?? 0, members },
  };
}
