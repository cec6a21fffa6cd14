const LOCAL_TIME_PATTERN = /^\d\d:\d\d$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const MONTH_PATTERN = /^\d{4}-\d\d$/;
const INT32_MAX = 2 ** 31 - 1;

// A URL is limited by the size of a request's headers, and a body by the server's bodyLimit.
const OVERSIZED_LENGTHS = { params: 5000, query: 5000, body: 100_000 };

const SPECIAL_TEXTS = ['%_\\\'"; --', '<b>${x}</b> $1 {0}', '👩‍👩‍👧\u202E\n\t', '\u0301', ' ', ''];

function isNumber({ schema }) {
  return schema.type === 'integer' || schema.type === 'number';
}

function getInvalidTexts({ path, schema, example = '' }) {
  const texts = [`${example}\0`, 'a'.repeat(OVERSIZED_LENGTHS[path[0]])];
  if (path[0] === 'body') {
    texts.push(`${example}\uD800`);
  }
  if (schema.format === 'uuid' || schema.enum) {
    texts.push('42', "' or 1=1 --");
  }
  if (DATE_PATTERN.test(example)) {
    texts.push('0000-01-01', '9999-12-31', '2027-02-30', '11/01/2027');
  }
  if (MONTH_PATTERN.test(example)) {
    texts.push('0000-01', '9999-12', '2027-13');
  }
  if (LOCAL_TIME_PATTERN.test(example)) {
    texts.push('25:00', '09:60');
  }
  return texts;
}

/** Values that no route may accept for `field`, a result of `getRequestFields`. */
export function getInvalidValues(field) {
  const { path, schema, example } = field;
  const wrongTypes = { params: [], query: [['a', 'b']], body: [schema.type === 'object' ? 'text' : { a: 1 }] }[path[0]];
  if (isNumber(field)) {
    const fractions = schema.type === 'integer' ? [1.5] : [];
    return [...wrongTypes, ...fractions, 'abc', INT32_MAX + 1, -INT32_MAX - 2, 1e308];
  }
  if (schema.type === 'string') {
    return [...wrongTypes, ...getInvalidTexts(field)];
  }
  if (schema.type === 'array') {
    return [...wrongTypes, Array.from({ length: 1000 }, () => example[0])];
  }
  return wrongTypes;
}

/** Values at the edge of what the schema of `field` allows. A route may accept or refuse them. */
export function getBoundaryValues(field, caller) {
  const { schema, example } = field;
  if (isNumber(field)) {
    return [Math.max(schema.minimum ?? 0, -INT32_MAX), Math.min(schema.maximum ?? INT32_MAX, INT32_MAX)];
  }
  if (schema.type === 'boolean') {
    return [!example];
  }
  if (schema.type === 'array') {
    return [[], [example[0], example[0]]];
  }
  if (schema.format === 'uuid') {
    return [caller.id];
  }
  if (schema.enum) {
    return [schema.enum[0], schema.enum.at(-1)];
  }
  if (DATE_PATTERN.test(example)) {
    return ['1900-01-01', '2000-01-01', '2099-12-31'];
  }
  if (LOCAL_TIME_PATTERN.test(example)) {
    return ['00:00', '23:59'];
  }
  return schema.type === 'string' ? SPECIAL_TEXTS : [];
}

/** For a failure message. */
export function describeValue({ path }, value) {
  return `${path.join('.')} = ${JSON.stringify(value).slice(0, 50)}`;
}
