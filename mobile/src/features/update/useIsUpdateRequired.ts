import { useGetGymQuery } from '../../api/gymApi';
import { isVersionBelow } from '../../appVersion';
import { useDependencies } from '../../dependencies';

export function useIsUpdateRequired(): boolean {
  const { appVersion } = useDependencies();
  const gym = useGetGymQuery().data;
  return gym !== undefined && isVersionBelow(appVersion, gym.minimumAppVersion);
}
