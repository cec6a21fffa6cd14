import { hasRole } from '@gym/contract/roles';
import { useState, type ReactNode } from 'react';
import { useGetReportQuery } from '../../api/reportApi';
import { QueryView } from '../../components/QueryView';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGymNow } from '../../hooks/useGymNow';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii } from '../../ui/tokens';
import { ClassReport } from './ClassReport';
import { EmployeeHours } from './EmployeeHours';
import { EndingMemberships } from './EndingMemberships';
import { ExportButton } from './ExportButton';
import { PeriodSelector, toReportPeriod, type PeriodChoice } from './PeriodSelector';
import { SalesReport } from './SalesReport';
import { VisitReport } from './VisitReport';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={248} radius={radii.card} />
    <SkeletonBlock width="40%" height={24} />
    <SkeletonBlock height={216} radius={radii.card} />
  </Skeleton>
);

export function ReportsScreen(): ReactNode {
  const { role } = useCurrentUser();
  const { today } = useGymNow();
  const [periodChoice, setPeriodChoice] = useState<PeriodChoice>({ dayCount: 30 });
  const period = toReportPeriod(periodChoice, today);
  const query = useGetReportQuery(period);

  return (
    <Screen title="Reports" headerRight={hasRole(role, 'owner') && <ExportButton period={period} />}>
      <PeriodSelector choice={periodChoice} today={today} onChange={setPeriodChoice} />
      <QueryView query={{ ...query, data: query.currentData }} skeleton={SKELETON}>
        {(report) => (
          <ScrollBody onRefresh={query.refetch}>
            <SalesReport sales={report.sales} period={period} />
            <VisitReport visits={report.visits} />
            <ClassReport classes={report.classes} />
            <EmployeeHours employees={report.employeeHours} />
            <EndingMemberships memberships={report.endingMemberships} today={today} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
