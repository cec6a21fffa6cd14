import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI in the workspace `workspaceName` without contacting Expo's services. */
export function spawnExpo(
  workspaceName: 'dev' | 'mobile',
  args: string[],
  environment: NodeJS.ProcessEnv,
  stdio: StdioOptions,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: path.join(import.meta.dirname, '../..', workspaceName),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...environment },
    stdio,
  });
}
