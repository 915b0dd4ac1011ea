import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';
import { recordingSchema } from '@domain/recording/schema';

async function writeRecordingSchema(): Promise<void> {
  const path = join(__dirname, '../contracts/recording.schema.json');
  const schema = z.toJSONSchema(recordingSchema, { target: 'draft-7', io: 'input' });
  const options = { ...(await resolveConfig(path)), filepath: path };
  writeFileSync(path, await format(JSON.stringify(schema), options));
}

void writeRecordingSchema();
