import { importFieldSchema, type ColumnMapping, type ImportField } from '@gym/contract/imports';
import { toComparisonKey } from './cellText.ts';

/** English and Spanish headings of each field, the most specific first. */
const HEADINGS: Record<ImportField, string[]> = {
  memberNumber: [
    'member number',
    'member no',
    'member nr',
    'member num',
    'member id',
    'member #',
    'member code',
    'membership number',
    'membership no',
    'membership id',
    'customer number',
    'customer no',
    'customer id',
    'client number',
    'client id',
    'número de socio',
    'número socio',
    'nº de socio',
    'nº socio',
    'n socio',
    'n de socio',
    'num socio',
    'id socio',
    'card number',
    'código',
    'number',
    'número',
    'id',
    'no',
  ],
  firstName: ['first name', 'first names', 'given name', 'given names', 'forename', 'first'],
  lastName: [
    'last name',
    'surname',
    'surnames',
    'family name',
    'last',
    'apellidos',
    'apellido',
    'primer apellido',
    'apellido 1',
  ],
  secondLastName: ['second last name', 'second surname', 'segundo apellido', 'apellido 2'],
  fullName: [
    'full name',
    'member name',
    'customer name',
    'client name',
    'nombre completo',
    'nombre y apellidos',
    'name',
    'nombre',
  ],
  email: ['email', 'email address', 'mail', 'correo', 'correo electrónico'],
  phone: [
    'mobile',
    'mobile phone',
    'mobile number',
    'cell',
    'cell phone',
    'móvil',
    'teléfono móvil',
    'phone',
    'phone number',
    'phone no',
    'telephone',
    'telephone number',
    'tel',
    'teléfono',
  ],
  birthDate: [
    'date of birth',
    'birth date',
    'birthday',
    'dob',
    'born',
    'fecha de nacimiento',
    'fecha nacimiento',
    'f nacimiento',
    'nacimiento',
  ],
  planName: [
    'plan',
    'plan name',
    'membership plan',
    'membership type',
    'membership name',
    'membership',
    'subscription',
    'tarifa',
    'cuota',
    'abono',
  ],
  endsOn: [
    'end date',
    'ends on',
    'ends',
    'end',
    'membership end',
    'membership ends',
    'membership end date',
    'plan end',
    'plan end date',
    'expiry',
    'expiry date',
    'expires',
    'expires on',
    'expiration',
    'expiration date',
    'valid until',
    'valid to',
    'paid until',
    'fecha fin',
    'fecha de fin',
    'fin',
    'vencimiento',
    'fecha de vencimiento',
    'caducidad',
    'válido hasta',
  ],
  creditCount: [
    'credits',
    'credit count',
    'credit balance',
    'class credits',
    'credits left',
    'credits remaining',
    'remaining credits',
    'classes left',
    'sessions left',
    'créditos',
    'bonos',
    'clases restantes',
  ],
};

/** Ignores a note in brackets, as in `End date (dd/mm/yyyy)`. */
function toHeadingKey(heading: string): string {
  return toComparisonKey(heading.replace(/\([^()]*\)|\[[^[\]]*\]/g, ''));
}

export function suggestMapping(headings: string[]): ColumnMapping {
  const headingKeys = headings.map(toHeadingKey);
  const mapping: ColumnMapping = {};
  for (const field of importFieldSchema.options) {
    const columnIndex = HEADINGS[field]
      .map((heading) => headingKeys.indexOf(toHeadingKey(heading)))
      .find((index) => index >= 0);
    if (columnIndex !== undefined) {
      mapping[field] = columnIndex;
    }
  }

  // Beside a column of last names, "Name" holds the first name.
  const { fullName, ...otherColumns } = mapping;
  return fullName !== undefined && mapping.lastName !== undefined ? { firstName: fullName, ...otherColumns } : mapping;
}

export function hasNameColumns({ firstName, lastName, fullName }: ColumnMapping): boolean {
  return fullName !== undefined || (firstName !== undefined && lastName !== undefined);
}
