/** Compares dotted numbers, so that 1.9.0 is below 1.10.0. */
export function isVersionBelow(version: string, minimumVersion: string): boolean {
  const parts = version.split('.').map(Number);
  const differences = minimumVersion.split('.').map((minimumPart, index) => (parts[index] ?? 0) - Number(minimumPart));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
