import { registeredRoutes } from './registeredRoutes.ts';

const SCHEMA_NAMES = { params: 'params', query: 'querystring', body: 'body' };

/** The alternative of a union that `example` belongs to. The first alternative of a nullable field is its type. */
function selectAlternative(schema, example) {
  const alternatives = schema.anyOf ?? schema.oneOf ?? [schema];
  return alternatives.find(({ properties = {} }) =>
    Object.entries(properties).every(([name, property]) => !property.const || property.const === example[name]),
  );
}

function getChildSchemas(schema, example) {
  if (schema.type === 'array') {
    return { 0: schema.items };
  }
  if (schema.type === 'object') {
    return (
      schema.properties ?? Object.fromEntries(Object.keys(example).map((key) => [key, schema.additionalProperties]))
    );
  }
  return {};
}

function listFields(unionSchema, example, path) {
  const schema = selectAlternative(unionSchema, example);
  const children = Object.entries(getChildSchemas(schema, example)).flatMap(([name, childSchema]) =>
    listFields(childSchema, example?.[name], [...path, name]),
  );
  return path.length > 1 ? [{ path, schema, example }, ...children] : children;
}

/**
 * Every field in the route's schemas, nested and optional ones included. `path` starts with `params`, `query` or `body`,
 * `schema` is JSON Schema, and `example` is the field's value in `request`.
 */
export function getRequestFields(route, request) {
  return Object.entries(SCHEMA_NAMES).flatMap(([part, schemaName]) => {
    const schema = registeredRoutes.get(route)[schemaName];
    return schema ? listFields(schema.toJSONSchema({ io: 'input' }), request[part], [part]) : [];
  });
}

/** A copy of `container` with `value` at `path`. */
export function replaceField(container, [name, ...childPath], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[name] = childPath.length > 0 ? replaceField(copy[name], childPath, value) : value;
  return copy;
}
