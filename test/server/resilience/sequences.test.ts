import { addMinutes } from 'date-fns/addMinutes';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sendRequest } from '../../factories/api.ts';
import { runPeriodicJob } from '../../factories/gym.ts';
import { getFakeCharges, settleFakeCharge } from '../../factories/shop.ts';
import { clock, startTestServer, stopTestServer } from '../../testServer.ts';
import { captureLogEntries } from './support/captureLogEntries.ts';
import { roundsArbitrary } from './support/commandArbitraries.ts';
import { commands } from './support/commands.ts';
import { createContendedGym } from './support/contendedGym.ts';
import { expectEventualInvariants, expectInvariants } from './support/invariants.ts';
import { spawnSecondServer } from './support/spawnSecondServer.ts';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 12);
const TEST_OPTIONS = { timeout: RUN_COUNT * 20_000 };
const PINO_ERROR_LEVEL = 50;

async function runJobs() {
  for (const name of ['settle-sessions', 'expire-credits', 'reconcile-orders']) {
    await runPeriodicJob(name);
  }
}

async function settlePayments() {
  for (const { orderId } of getFakeCharges()) {
    await settleFakeCharge({ id: orderId });
  }
  await runJobs();
}

/** `runRound` resolves to the responses of its commands. `parameters` go to fast-check. */
async function checkSequences(runRound, parameters = {}) {
  const succeededNames = new Set();

  const property = fc.asyncProperty(roundsArbitrary, async (rounds) => {
    await stopTestServer();
    await startTestServer();
    const gym = await createContendedGym();
    const getLogEntries = captureLogEntries();

    for (const round of rounds) {
      clock.setTime(addMinutes(clock.now(), round.clockAdvanceMinutes));
      const responses = await runRound(gym, round.commands);

      // A deadlock is a 500 in a request, and a rejection or a logged error in a job.
      expect(getLogEntries().filter(({ level }) => level >= PINO_ERROR_LEVEL)).toEqual([]);
      expect(responses.filter((response) => response?.status >= 500)).toEqual([]);
      await expectInvariants();
      round.commands
        .filter((_, index) => responses[index]?.status < 300)
        .forEach(({ name }) => succeededNames.add(name));
    }
    await settlePayments();
    await expectInvariants();
    await expectEventualInvariants();
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, ...parameters });

  // Refused requests satisfy every invariant, so each kind of request must have succeeded at least once.
  expect(succeededNames).toEqual(new Set(Object.keys(commands).filter((name) => name !== 'settleCharge')));
}

test('the invariants hold after commands that run one at a time', TEST_OPTIONS, async () => {
  await checkSequences(async (gym, roundCommands) => {
    const responses = [];
    for (const command of roundCommands) {
      responses.push(await commands[command.name]({ ...gym, sendRequest }, command));
    }
    await runJobs();
    return responses;
  });
});

test('the invariants hold after commands and jobs that run concurrently on two processes', TEST_OPTIONS, async () => {
  const secondServer = await spawnSecondServer();
  const requestSenders = [sendRequest, secondServer.sendRequest];

  async function runRound(gym, roundCommands) {
    await secondServer.sendCommand('setTime', clock.now());
    const requests = roundCommands.map((command, index) =>
      commands[command.name]({ ...gym, sendRequest: requestSenders[index % 2] }, command),
    );
    const [responses] = await Promise.all([Promise.all(requests), runJobs()]);
    return responses;
  }

  // Shrinking needs a failure that repeats, and the interleaving differs between runs.
  await checkSequences(runRound, { endOnFailure: true });
});
