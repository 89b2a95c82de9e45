/** Writes src/types/generated/ from server/openapi.json: the API types and the field limits. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';

const OUTPUT_DIRECTORY = 'src/types/generated';
const HEADER = '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n';
const LIMIT_KEYWORDS = ['minimum', 'maximum', 'minLength', 'maxLength', 'maxItems'];

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  required?: string[];
  anyOf?: JsonSchema[];
}

function mapValues<T, U>(source: Record<string, T>, transform: (value: T) => U): Record<string, U> {
  return Object.fromEntries(Object.entries(source).map(([key, value]) => [key, transform(value)]));
}

function extractLimits(field: JsonSchema): object {
  return Object.fromEntries(
    Object.entries(field.anyOf?.[0] ?? field).filter(
      ([keyword, value]) => LIMIT_KEYWORDS.includes(keyword) && typeof value === 'number',
    ),
  );
}

async function writeSource(fileName: string, source: string): Promise<void> {
  const filepath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const options = await resolveConfig(filepath);
  await writeFile(filepath, await format(HEADER + source, { ...options, filepath }));
}

async function generateApiTypes(): Promise<void> {
  const { default: generateTypeNodes, astToString } = await import('openapi-typescript');
  const document = JSON.parse(await readFile('server/openapi.json', 'utf8'));
  const schemas: Record<string, JsonSchema> = document.components.schemas;

  // Both sides always send every field, so a field with a default is not optional in the app.
  for (const schema of Object.values(schemas)) {
    schema.required = Object.keys(schema.properties ?? {});
  }
  const limits = mapValues(schemas, schema => mapValues(schema.properties ?? {}, extractLimits));

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeSource('api.ts', astToString(await generateTypeNodes(document)));
  await writeSource('limits.ts', `export const LIMITS = ${JSON.stringify(limits)} as const;`);
}

void generateApiTypes();
