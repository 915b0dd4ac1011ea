import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { createRecordingJsonSchema } from '@domain/recording/schema';
import { METRIC_CASES } from '../contracts/cases';

async function writeContract(relativePath: string, value: unknown): Promise<void> {
  const path = join(__dirname, '../contracts', relativePath);
  const options = { ...(await resolveConfig(path)), filepath: path };
  writeFileSync(path, await format(JSON.stringify(value), options));
}

async function generateContracts(): Promise<void> {
  await writeContract('recording.schema.json', createRecordingJsonSchema());
  for (const [name, cases] of Object.entries(METRIC_CASES)) {
    await writeContract(`vectors/${name}.json`, cases);
  }
}

void generateContracts();
