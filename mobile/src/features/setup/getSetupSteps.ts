import type { SetupProgress } from '@gym/contract/settings';
import { formatCount } from '../../format';

export interface SetupStep {
  title: string;
  path: string;
  isDone: boolean;
  /** Why the step matters, shown until it is done. */
  purpose: string;
  /** What the gym has, shown once the step is done. */
  result: string;
}

/** In the order in which each step provides what the next ones need. */
export function getSetupSteps(progress: SetupProgress): SetupStep[] {
  const {
    hasDetails,
    openDayCount,
    termsVersion,
    roomCount,
    classTypeCount,
    planCount,
    employeeCount,
    readerCount,
    memberCount,
  } = progress;
  return [
    {
      title: 'Gym details',
      path: '/owner/settings/details',
      isDone: hasDetails,
      purpose: 'Name, address and location',
      result: 'Complete',
    },
    {
      title: 'Opening hours',
      path: '/owner/settings/hours',
      isDone: openDayCount > 0,
      purpose: 'The door stays shut without them',
      result: `${formatCount(openDayCount, 'day')} a week`,
    },
    {
      title: 'Terms and privacy',
      path: '/owner/settings/terms',
      isDone: termsVersion > 1,
      purpose: 'Replace the starter text with your own',
      result: `Version ${termsVersion}`,
    },
    {
      title: 'Rooms',
      path: '/owner/rooms',
      isDone: roomCount > 0,
      purpose: 'Where classes take place',
      result: formatCount(roomCount, 'room'),
    },
    {
      title: 'Class types',
      path: '/owner/class-types',
      isDone: classTypeCount > 0,
      purpose: 'Yoga, spinning and the rest',
      result: formatCount(classTypeCount, 'type'),
    },
    {
      title: 'Plans and products',
      path: '/desk/catalogue',
      isDone: planCount > 0,
      purpose: 'Use the names in your member list',
      result: `${planCount} on sale`,
    },
    {
      title: 'Import members',
      path: '/owner/import',
      isDone: progress.hasImportedMembers,
      purpose: 'From a CSV or Excel file',
      result: formatCount(memberCount, 'member'),
    },
    {
      title: 'Team and roles',
      path: '/owner/team',
      isDone: employeeCount > 1,
      purpose: 'Trainers and reception',
      result: formatCount(employeeCount, 'person', 'people'),
    },
    {
      title: 'Timetable',
      path: '/desk/timetable',
      isDone: progress.hasUpcomingSession,
      purpose: 'Your weekly classes',
      result: 'Published',
    },
    {
      title: 'Door readers',
      path: '/owner/readers',
      isDone: readerCount > 0,
      purpose: 'So that phones open the door',
      result: formatCount(readerCount, 'reader'),
    },
    {
      title: 'Activation codes',
      path: '/owner/invitations',
      isDone: progress.hasInvitations,
      purpose: 'Invite your members to the app',
      result: 'Sent',
    },
  ];
}
