import { useGetGymQuery } from '../../api/gymApi';
import { useDependencies } from '../../dependencies';

/** Compares dotted numbers, so that 1.9.0 is below 1.10.0. */
function isVersionBelow(version: string, minimumVersion: string): boolean {
  const parts = version.split('.').map(Number);
  const differences = minimumVersion.split('.').map((minimumPart, index) => (parts[index] ?? 0) - Number(minimumPart));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}

export function useIsUpdateRequired(): boolean {
  const { appVersion } = useDependencies();
  const gym = useGetGymQuery().data;
  return gym !== undefined && isVersionBelow(appVersion, gym.minimumAppVersion);
}
