import type { Dependencies } from '../dependencies.ts';

/** The command line needs only `DATABASE_URL`. */
export type AdminDependencies = Pick<Dependencies, 'database' | 'jobQueue' | 'clock'>;

/** Connects, migrates, runs `runCommand` and disconnects. */
export type WithDependencies = (runCommand: (dependencies: AdminDependencies) => Promise<void>) => Promise<void>;
