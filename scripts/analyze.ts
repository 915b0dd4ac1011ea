import { parseArgs } from 'node:util';
import { GENDERS, type Gender } from '@domain/types';
import { analyzeFile } from './analyzeFile';

const USAGE = 'Usage: npm run -s analyze -- [--gender male|female] FILE...';

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function readArguments(): { gender?: Gender; paths: string[] } {
  try {
    const { values, positionals } = parseArgs({
      options: { gender: { type: 'string' } },
      allowPositionals: true,
    });
    const gender = GENDERS.find(candidate => candidate === values.gender);
    if (gender !== values.gender) {
      throw new Error(`--gender must be male or female, received "${values.gender}"`);
    }
    if (positionals.length === 0) {
      throw new Error('At least one FILE is required');
    }
    return { gender, paths: positionals };
  } catch (error) {
    console.error(`${getErrorMessage(error)}\n${USAGE}`);
    process.exit(2);
  }
}

const { gender, paths } = readArguments();
for (const path of paths) {
  try {
    console.log(JSON.stringify(analyzeFile(path, gender)));
  } catch (error) {
    console.log(JSON.stringify({ error: getErrorMessage(error) }));
    process.exitCode = 1;
  }
}
