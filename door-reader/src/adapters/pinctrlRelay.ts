import { execFileSync } from 'node:child_process';
import type { Relay } from '../doorLock.ts';

const COMMAND_TIMEOUT_MS = 1000;

/** Drives an active-high relay with Raspberry Pi OS's `pinctrl`. Synchronous, so that two commands never race. */
export function createPinctrlRelay(gpioNumber: number): Relay {
  return {
    setEnergized(isEnergized) {
      execFileSync('pinctrl', ['set', String(gpioNumber), 'op', isEnergized ? 'dh' : 'dl'], {
        timeout: COMMAND_TIMEOUT_MS,
      });
    },
  };
}
