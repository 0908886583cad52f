import document from '../../openapi.json' with { type: 'json' };

const SAMPLES_BY_FORMAT = {
  uuid: '3f2b8c1e-5a47-4d09-9b6e-7c1d2e3f4a5b',
  date: '2027-03-01',
  'date-time': '2027-03-01T00:00:00.000Z',
  email: 'sample@chalkdeck.test',
};

function describeParameters(operation, location) {
  const parameters = (operation.parameters ?? []).filter(parameter => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(parameter => parameter.required).map(({ name }) => name),
  };
}

/** Every operation of openapi.json, with the JSON Schema of each of its inputs. */
export const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    access: operation['x-access-level'],
    schemas: {
      path: describeParameters(operation, 'path'),
      query: describeParameters(operation, 'query'),
      body: operation.requestBody?.content['application/json'].schema,
    },
  })),
);

export function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** A valid value with only the required properties. */
export function createSample(reference) {
  const schema = resolveSchema(reference);
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map(name => [name, createSample(schema.properties[name])]),
      );
    case 'array':
      return [createSample(schema.items)];
    case 'integer':
    case 'number':
      return schema.minimum ?? 0;
    case 'boolean':
      return false;
    default:
      return schema.example ?? schema.enum?.[0] ?? SAMPLES_BY_FORMAT[schema.format] ?? 'sample';
  }
}

/** Sends the operation with valid samples for the inputs that `inputs` does not give. */
export function sendOperation(api, { method, path, schemas }, inputs = {}) {
  const pathValues = { ...createSample(schemas.path), ...inputs.path };
  const url = path.replaceAll(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(String(pathValues[name]).toWellFormed()),
  );
  const query = new URLSearchParams(inputs.query ?? createSample(schemas.query));
  const request = api[method](`${url}?${query}`);
  if (!schemas.body) {
    return request;
  }
  const body = 'body' in inputs ? inputs.body : createSample(schemas.body);
  return request.type('json').send(inputs.rawBody ?? JSON.stringify(body));
}
