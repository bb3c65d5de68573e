import { apiRoutes, clientEvents, type AccessRule, type RouteContract } from '@pertinho/shared';
import { set } from 'es-toolkit/compat';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../test/testServer';
import { createOperator } from '../test/userFactories';
import { buildValidInputs, connectEndpoint, createCallTargets } from '../test/validCalls';

const ENDPOINTS: [string, AccessRule][] = [
  ...Object.values<RouteContract>(apiRoutes)
    .filter((route) => route.params ?? route.query ?? route.body)
    .map((route): [string, AccessRule] => [`${route.method.toUpperCase()} ${route.path}`, route]),
  ...Object.entries(clientEvents)
    .filter(([name]) => name !== 'clock:sync')
    .map(([name, event]): [string, AccessRule] => [`EVENT ${name}`, event]),
];

// No field takes a list of texts, whether it is in a path, a query or a body.
const WRONG_TYPE_VALUE = ['?', '?'];

// A bad position must not cost an alert, and a bad sample must not block the rest of its batch.
const TOLERATED_FIELD = /^(position|samples)\b/;

const EXTREME_VALUES = [
  null,
  '',
  '\0',
  "'; --",
  'x'.repeat(5_000),
  -1,
  0.5,
  1e-300,
  2 ** 31,
  1e300,
  {},
];

/** Returns the path of every leaf of `value`, such as ['body', 'vehicle', 'plate']. */
function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [[]];
  return Object.entries(value).flatMap(([key, child]) =>
    listFieldPaths(child).map((path) => [key, ...path]),
  );
}

/** Sends each of `values` in each field of `endpoint`, as a caller who may use it. */
async function sendMalformedValues(endpoint: string, { access }: AccessRule, values: unknown[]) {
  const server = await startTestServer();
  const targets = await createCallTargets(server);
  const callers = { ...targets, operator: await createOperator(server) };
  const caller = callers[(typeof access === 'string' ? undefined : access.at(-1)) ?? 'passenger'];
  const callEndpoint = await connectEndpoint(caller, endpoint);
  const buildInput = () => structuredClone(buildValidInputs(targets, caller)[endpoint]!);
  expect(buildInput(), 'the input in validCalls.ts').toBeDefined();

  const results = [];
  for (const path of listFieldPaths(buildInput())) {
    for (const value of values) {
      const error = await callEndpoint(set(buildInput(), path, value));
      results.push({ field: path.slice(1).join('.'), value, error });
    }
  }
  return results;
}

describe.each(ENDPOINTS)('%s', (endpoint, accessRule) => {
  it('names a field that has the wrong type', async () => {
    const results = await sendMalformedValues(endpoint, accessRule, [WRONG_TYPE_VALUE]);

    const unnamedResults = results.filter(
      ({ field, error }) => !TOLERATED_FIELD.test(field) && !error?.fields?.[field],
    );
    expect(unnamedResults).toEqual([]);
  });

  it('answers no malformed value with INTERNAL_ERROR', async () => {
    const values = [WRONG_TYPE_VALUE, ...EXTREME_VALUES];

    const results = await sendMalformedValues(endpoint, accessRule, values);

    expect(results.filter(({ error }) => error?.code === 'INTERNAL_ERROR')).toEqual([]);
  });
});
