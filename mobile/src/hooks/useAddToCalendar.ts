import { useGetGymQuery } from '../api/gymApi';
import { useDependencies } from '../dependencies';
import { useShowToast } from '../ui/Toast';

interface GymEvent {
  title: string;
  roomName?: string;
  startsAt: string;
  endsAt: string;
}

export function useAddToCalendar(): (event: GymEvent) => Promise<void> {
  const { calendar } = useDependencies();
  const gym = useGetGymQuery(undefined, { refetchOnMountOrArgChange: false }).data;
  const showToast = useShowToast();

  return async ({ title, roomName, startsAt, endsAt }) => {
    try {
      await calendar.openEventEditor({
        title,
        location: [roomName, gym?.name, gym?.address].filter(Boolean).join(', '),
        startDate: new Date(startsAt),
        endDate: new Date(endsAt),
      });
    } catch {
      showToast({ tone: 'error', message: 'No calendar could be opened on this phone.' });
    }
  };
}
