import { DOOR_SERVICE_UUID, REPLY_CHARACTERISTIC_UUID, REQUEST_CHARACTERISTIC_UUID } from '@gym/contract/doorProtocol';
import type { Bleno, ConnectionHandle, PrimaryService } from '@stoprocent/bleno';
import type { DoorReader } from '../doorReader.ts';

const ADVERTISED_NAME = 'Gym door';
const POWER_ON_TIMEOUT_MS = 15_000;
// The radio holds few connections, so an idle one must not keep its slot.
const CONNECTION_TIMEOUT_MS = 15_000;

function createDoorService({ Characteristic, PrimaryService }: Bleno, reader: DoorReader): PrimaryService {
  const requestCharacteristic = new Characteristic({
    uuid: REQUEST_CHARACTERISTIC_UUID,
    properties: ['write'],
    // bleno joins the parts of a long write into one call.
    onWriteRequest(handle, data, offset, _withoutResponse, respond) {
      if (offset !== 0) {
        respond(Characteristic.RESULT_INVALID_OFFSET);
        return;
      }
      respond(Characteristic.RESULT_SUCCESS);
      void reader.write(handle, data.toString());
    },
  });

  const replyCharacteristic = new Characteristic({
    uuid: REPLY_CHARACTERISTIC_UUID,
    properties: ['read', 'notify'],
    onSubscribe: (handle, _maxValueSize, notify) => reader.subscribe(handle, (payload) => notify(Buffer.from(payload))),
    onReadRequest: (handle, offset, respond) =>
      respond(Characteristic.RESULT_SUCCESS, Buffer.from(reader.read(handle)).subarray(offset)),
  });

  return new PrimaryService({ uuid: DOOR_SERVICE_UUID, characteristics: [requestCharacteristic, replyCharacteristic] });
}

/** Resolves once the reader advertises. bleno resumes advertising after each connection, so phones can overlap. */
export async function startPeripheral(bleno: Bleno, reader: DoorReader): Promise<void> {
  const connectionTimers = new Map<ConnectionHandle, NodeJS.Timeout>();
  bleno.on('accept', (_address, handle) => {
    connectionTimers.set(
      handle,
      setTimeout(() => bleno.disconnect(handle), CONNECTION_TIMEOUT_MS),
    );
  });
  bleno.on('disconnect', (_address, handle) => {
    clearTimeout(connectionTimers.get(handle));
    connectionTimers.delete(handle);
    reader.disconnect(handle);
  });

  await bleno.waitForPoweredOnAsync(POWER_ON_TIMEOUT_MS);
  await bleno.setServicesAsync([createDoorService(bleno, reader)]);
  await bleno.startAdvertisingAsync(ADVERTISED_NAME, [DOOR_SERVICE_UUID]);
}
