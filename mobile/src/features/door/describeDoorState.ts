import type { DoorToken } from '@gym/contract/door';
import type { DenialReason } from '@gym/contract/doorProtocol';
import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ApiError } from '../../api/apiError';
import { getErrorMessage } from '../../api/getErrorMessage';
import { formatClockTime } from '../../format';
import type { DoorActionName } from './DoorActions';
import type { DoorTone } from './DoorRings';
import type { DoorFailure } from './sequence/openDoor';
import type { DoorState } from './useDoor';

interface DoorDescription {
  tone: DoorTone;
  icon: LucideIcon;
  title: string;
  message: string;
  /** The first is the main action. */
  actionNames: DoorActionName[];
}

function describeDenial(
  message: string,
  actionNames: DoorActionName[] = ['retry', 'messageReception'],
): DoorDescription {
  return { tone: 'danger', icon: Lock, title: 'Not opened', message, actionNames };
}

function describeObstacle(
  icon: LucideIcon,
  title: string,
  message: string,
  actionNames: DoorActionName[] = ['retry', 'messageReception'],
): DoorDescription {
  return { tone: 'warningFill', icon, title, message, actionNames };
}

const DENIALS: Record<DenialReason, DoorDescription> = {
  expired: describeDenial('Your entry code ran out before it reached the reader. Try again for a new one.'),
  token_used: describeDenial('That entry code was already used. Try again for a new one.'),
  token_invalid: describeDenial('The reader did not recognise your entry code. Try again for a new one.'),
  membership_inactive: describeDenial('Your membership is not active.', ['renew', 'messageReception']),
  gym_closed: describeDenial('The gym has just closed. Come back during opening hours.', ['messageReception']),
  server_unreachable: describeDenial('The reader could not check your entry. Try again, or ask at reception.'),
};

const FAILURES: Record<DoorFailure, DoorDescription> = {
  permissionRequired: {
    tone: 'accent',
    icon: Bluetooth,
    title: 'Your phone is the key',
    message: 'The app uses Bluetooth to talk to the reader at the entrance, and only when you tap Open door.',
    actionNames: ['requestPermission'],
  },
  permissionDenied: describeObstacle(
    BluetoothOff,
    'Allow Bluetooth',
    'The app needs Bluetooth to talk to the reader. Allow it in Settings.',
    ['openAppSettings', 'retry'],
  ),
  poweredOff: describeObstacle(BluetoothOff, 'Bluetooth off', 'Turn on Bluetooth to open the door.', [
    'openBluetoothSettings',
    'retry',
  ]),
  unsupported: describeObstacle(
    BluetoothOff,
    'No Bluetooth',
    'This phone cannot talk to the reader. Please check in at reception.',
    ['messageReception'],
  ),
  locationOff: describeObstacle(
    MapPinOff,
    'Location off',
    'This phone only finds Bluetooth readers while location is on.',
    ['openLocationSettings', 'retry'],
  ),
  offline: describeObstacle(WifiOff, 'Offline', 'Connect to the internet to open the door', ['retry']),
  scanThrottled: describeObstacle(
    Radar,
    'One moment',
    'Your phone has paused searching. Wait half a minute, then try again.',
  ),
  scanFailed: describeObstacle(Radar, 'Search failed', 'Turn Bluetooth off and on, then try again.'),
  readerNotFound: describeObstacle(
    Radar,
    'No reader found',
    'Stand right next to the reader at the entrance, then try again.',
  ),
  connectionFailed: describeObstacle(
    Radar,
    'No connection',
    'The reader did not answer. Hold your phone closer and try again.',
  ),
  replyLost: describeObstacle(Radar, 'Connection lost', 'The door may have opened. If it is still locked, try again.'),
};

function describeTokenRefusal(error: ApiError): DoorDescription {
  const message = getErrorMessage(error);
  switch (error.code) {
    case 'offline':
    case 'unreachable':
      return FAILURES.offline;
    case 'membership_inactive':
      return describeDenial(message, [error.details.endedOn ? 'renew' : 'getMembership', 'messageReception']);
    case 'reception_check_in_required':
      return describeDenial(message, ['messageReception', 'getMembership']);
    case 'entry_frozen':
    case 'gym_closed':
      return describeDenial(message, ['messageReception']);
    case 'account_suspended':
      return describeDenial(message, []);
    default:
      return describeDenial(message, ['retry']);
  }
}

function formatGreeting(firstName: string, nextClass: DoorToken['nextClass']): string {
  const welcome = `Welcome in, ${firstName}.`;
  return nextClass
    ? `${welcome}\n${nextClass.name} is at ${formatClockTime(nextClass.startsAt)} in ${nextClass.roomName}.`
    : welcome;
}

export function describeDoorState(state: DoorState, firstName: string): DoorDescription {
  switch (state.type) {
    case 'idle':
      return {
        tone: 'accent',
        icon: Lock,
        title: 'Ready',
        message: 'Tap when you are at the entrance.',
        actionNames: ['open'],
      };
    case 'searching':
      return {
        tone: 'accent',
        icon: BluetoothSearching,
        title: 'Searching',
        message: 'Hold your phone near the reader.',
        actionNames: [],
      };
    case 'sending':
      return {
        tone: 'accent',
        icon: BluetoothConnected,
        title: 'Sending',
        message: 'Keep your phone there.',
        actionNames: [],
      };
    case 'opened':
      return {
        tone: 'ink',
        icon: LockOpen,
        title: 'Opened',
        message: formatGreeting(firstName, state.nextClass),
        actionNames: [],
      };
    case 'tokenRefused':
      return describeTokenRefusal(state.error);
    case 'denied':
      return DENIALS[state.reason];
    case 'failed':
      return FAILURES[state.failure];
  }
}
