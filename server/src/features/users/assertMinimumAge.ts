import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { BadRequestError } from '../../http/errors.ts';
import type { GymContext } from '../gym/gymQueries.ts';

export function assertMinimumAge(birthDate: string, { settings, today }: GymContext): void {
  const { minimumAge } = settings;
  const age = differenceInYears(parseISO(today), parseISO(birthDate));
  if (age < minimumAge) {
    throw new BadRequestError('below_minimum_age', `age ${age} is below minimumAge ${minimumAge}`, {
      field: 'birthDate',
      minimumAge,
    });
  }
}
