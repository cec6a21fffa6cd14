import { addHours } from 'date-fns/addHours';
import { clock } from '../../../testServer.ts';

const FIRST_OFFSET_HOURS = 48;
const OFFSET_COUNT = 96;

let callCount = 0;

/** A full hour two to six days ahead that the previous calls did not return, so that a test's rows do not overlap. */
export function getUnusedStart() {
  callCount += 1;
  return addHours(clock.now(), FIRST_OFFSET_HOURS + (callCount % OFFSET_COUNT));
}
