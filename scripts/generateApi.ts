/** Generates the app's API types and endpoints. With `--check`, fails if the output is stale. */
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';

const SCHEMA_FILE = 'server/openapi.json';
const OUTPUT_FILE = 'src/data/api/generated.ts';
const HEADER = `// Generated from ${SCHEMA_FILE} by \`npm run generate:api\`. Do not edit.\n`;

async function generateSource(): Promise<string> {
  const source = await generateEndpoints({
    schemaFile: SCHEMA_FILE,
    apiFile: './serverApi',
    apiImport: 'serverApi',
    exportName: 'generatedApi',
    filterEndpoints: (_name, { operation }) => !operation.tags?.includes('health'),
    hooks: true,
    encodePathParams: true,
    useUnknown: true,
  });
  return format(HEADER + source, { ...(await resolveConfig(OUTPUT_FILE)), filepath: OUTPUT_FILE });
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const source = await generateSource();
  if (!values.check) {
    await writeFile(OUTPUT_FILE, source);
  } else if (source !== (await readFile(OUTPUT_FILE, 'utf8'))) {
    console.error(`${OUTPUT_FILE} does not match ${SCHEMA_FILE}. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}

void main();
