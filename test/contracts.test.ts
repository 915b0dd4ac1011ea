import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Ajv from 'ajv';
import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import { selectEnergyScore } from '@domain/energyScore';
import { isInitiallyIndoor } from '@domain/indoor';
import { parseRecording } from '@domain/recording/parseRecording';
import { createRecordingJsonSchema } from '@domain/recording/schema';
import { METRIC_CASES } from '../contracts/cases';

function readContract(path) {
  return JSON.parse(readFileSync(join(__dirname, '../contracts', path), 'utf8'));
}

const schema = readContract('recording.schema.json');

test('recording.schema.json is current (npm run generate:contracts)', () => {
  expect(schema).toEqual(createRecordingJsonSchema());
});

describe.each(Object.entries(METRIC_CASES))('%s vectors', (fileName, cases) => {
  test('the file is current (npm run generate:contracts)', () => {
    expect(readContract(`vectors/${fileName}.json`)).toEqual(JSON.parse(JSON.stringify(cases)));
  });

  test('every recording satisfies the JSON Schema', () => {
    const validate = new Ajv({ validateFormats: false }).compile(schema);

    expect(cases.filter(({ recording }) => !validate(recording))).toEqual([]);
  });

  test.each(cases)('$name', ({ recording, expected }) => {
    const { figures, minuteStats } = analyzeRecording(parseRecording(recording));
    const indoor = isInitiallyIndoor(figures);
    const energyScore = selectEnergyScore(figures, indoor);

    expect({ ...figures, minuteStats, indoor, energyScore }).toMatchObject(expected);
  });
});
