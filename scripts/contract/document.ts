import { readFileSync } from 'node:fs';
import { Ajv2020 } from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { z } from 'zod';

const operationSchema = z.looseObject({
  parameters: z
    .array(z.looseObject({ in: z.string().optional(), name: z.string().optional() }))
    .default([]),
  security: z.array(z.object({ OAuth2: z.array(z.string()) })).default([]),
  'x-cache-age': z.number().optional(),
  'x-cache-mode': z.string().optional(),
  'x-required-roles': z.array(z.string()).optional(),
  'x-rate-limit': z
    .object({ group: z.string(), 'max-tokens': z.number(), 'window-size': z.string() })
    .optional(),
});

const documentSchema = z.looseObject({
  paths: z.record(
    z.string(),
    z.looseObject({ get: operationSchema.optional(), post: operationSchema.optional() })
  ),
});

interface Address {
  path: string;
  method?: 'POST';
}

export type Operation = z.infer<typeof operationSchema>;
export type ApiDocument = ReturnType<typeof readDocument>;

const verbOf = ({ method }: Address) => (method === 'POST' ? 'post' : 'get');

export function readDocument(file: string) {
  const { data: document } = documentSchema.safeParse(JSON.parse(readFileSync(file, 'utf8')));
  if (!document) throw new Error('It is not an OpenAPI document.');
  const ajv = addFormats(new Ajv2020({ strict: false })).addSchema(document, 'esi');

  return {
    operationOf: (route: Address) => document.paths[route.path]?.[verbOf(route)],

    /** What is wrong with this reply's body, if anything. */
    faultIn(route: Address, status: number, body: unknown): string | undefined {
      const response = status === 200 ? '200' : 'default';
      const pointer = [
        'paths',
        route.path,
        verbOf(route),
        'responses',
        response,
        'content',
        'application/json',
        'schema',
      ]
        .map((key) => encodeURIComponent(key.replaceAll('/', '~1')))
        .join('/');
      return ajv.validate(`esi#/${pointer}`, body)
        ? undefined
        : ajv.errorsText(ajv.errors, { dataVar: 'reply' });
    },
  };
}
