export interface Relay {
  /** The door is unlocked while the relay is energized. Throws when the output cannot be set. */
  setEnergized(isEnergized: boolean): void;
}

export interface DoorLock {
  /** Unlocks for one pulse. A call during a pulse restarts it. */
  unlock(): void;
}

/** Starts locked. A relay that fails at the end of a pulse ends the process, whose service unit then resets the pin. */
export function createDoorLock(relay: Relay, pulseMs: number): DoorLock {
  let lockTimer: ReturnType<typeof setTimeout> | undefined;
  relay.setEnergized(false);

  return {
    unlock() {
      clearTimeout(lockTimer);
      lockTimer = setTimeout(() => relay.setEnergized(false), pulseMs);
      relay.setEnergized(true);
    },
  };
}
