import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18next } from '@ui/shared/i18n';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const TEXT_SELECTOR_PATTERN = /\b(?:tapOn|assertVisible|assertNotVisible|text): (.+)/g;
const ID_SELECTOR_PATTERN = /\bid: (.+)/g;
/** Texts of the system file picker. */
const SYSTEM_TEXTS = ['${FILE_NAME}.*', 'Open'];

function readFiles(directory: string, extension: string) {
  const root = path.join(PROJECT_DIRECTORY, directory);
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith(extension))
    .map(name => readFileSync(path.join(root, name), 'utf8'))
    .join('\n');
}

function listSelectors(pattern: RegExp) {
  const matches = readFiles('.maestro', '.yaml').matchAll(pattern);
  return [...new Set(Array.from(matches, ([, selector]) => selector))];
}

function listStrings(value: string | object): string[] {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);
}

const appTexts = listStrings(i18next.getDataByLanguage('en') ?? {});

// Maestro matches a selector as a regular expression against the whole text of an element.
test.each(listSelectors(TEXT_SELECTOR_PATTERN).filter(text => !SYSTEM_TEXTS.includes(text)))(
  'the selector "%s" matches a text of the app',
  selector => {
    const missingAlternatives = selector
      .split('|')
      .filter(pattern => !appTexts.some(text => new RegExp(`^${pattern}$`).test(text)));
    expect(missingAlternatives).toEqual([]);
  },
);

test.each(listSelectors(ID_SELECTOR_PATTERN))('the id "%s" is a testID of the app', id => {
  expect(readFiles('src/ui', '.tsx').includes(`testID="${id}"`)).toBe(true);
});
