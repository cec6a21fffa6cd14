import type { ArtworkName } from '@gym/contract/common';

interface DemoClass {
  name: string;
  description: string;
  artworkName: ArtworkName;
  trainerFirstName: string;
  roomName: string;
  durationMinutes: number;
  capacity: number;
}

export const demoClasses = {
  yoga: {
    name: 'Yoga',
    description: 'Slow, strong vinyasa that ends with ten minutes of rest. All levels; mats are provided.',
    artworkName: 'class-yoga',
    trainerFirstName: 'Ana',
    roomName: 'Studio 1',
    durationMinutes: 60,
    capacity: 20,
  },
  spinning: {
    name: 'Spinning',
    description: 'Climbs and sprints to loud music. Come five minutes early to set up your bike.',
    artworkName: 'class-spinning',
    trainerFirstName: 'Leo',
    roomName: 'Studio 2',
    durationMinutes: 45,
    capacity: 24,
  },
  pilates: {
    name: 'Pilates',
    description: 'Precise mat work for your core, hips and posture. Bring grip socks.',
    artworkName: 'class-pilates',
    trainerFirstName: 'Noa',
    roomName: 'Studio 1',
    durationMinutes: 50,
    capacity: 20,
  },
  crossfit: {
    name: 'Crossfit',
    description: 'A lift, then the workout of the day. Every movement can be scaled.',
    artworkName: 'class-crossfit',
    trainerFirstName: 'Marc',
    roomName: 'The Box',
    durationMinutes: 60,
    capacity: 14,
  },
  boxing: {
    name: 'Boxing',
    description: 'Footwork, pads and bag rounds, with no sparring. Gloves are provided.',
    artworkName: 'class-boxing',
    trainerFirstName: 'Sam',
    roomName: 'Ring',
    durationMinutes: 45,
    capacity: 16,
  },
  hiit: {
    name: 'HIIT',
    description: 'Forty seconds on, twenty off, for half an hour. Bring water and a towel.',
    artworkName: 'class-hiit',
    trainerFirstName: 'Leo',
    roomName: 'The Box',
    durationMinutes: 30,
    capacity: 20,
  },
  strength: {
    name: 'Strength',
    description: 'Squat, press and deadlift in a small group, with coaching on every set.',
    artworkName: 'class-strength',
    trainerFirstName: 'Marc',
    roomName: 'The Box',
    durationMinutes: 55,
    capacity: 12,
  },
} satisfies Record<string, DemoClass>;

const { yoga, spinning, pilates, crossfit, boxing, hiit, strength } = demoClasses;

/** Each slot's classes alternate by weekday. The 18:00 class is always full. */
export const demoSlots: { time: string; classes: DemoClass[] }[] = [
  { time: '07:00', classes: [hiit, spinning] },
  { time: '08:30', classes: [strength, pilates] },
  { time: '10:30', classes: [yoga] },
  { time: '12:00', classes: [spinning, strength] },
  { time: '14:15', classes: [pilates, yoga] },
  { time: '18:00', classes: [crossfit] },
  { time: '19:00', classes: [boxing, spinning] },
  { time: '20:00', classes: [hiit, boxing] },
  { time: '21:15', classes: [yoga, pilates] },
];
export const FULL_SLOT_TIME = '18:00';
