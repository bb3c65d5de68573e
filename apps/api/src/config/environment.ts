import type { z } from 'zod';

/** Parses `environment` with `schema`, or throws an error that names each bad variable. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `  ${name}: ${name in variables ? issue.message : 'is required'}`;
  });
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}
