import { basename, dirname, parse } from 'node:path';
import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import { findAll, listFiles, PHONE, readSources, readText, SHARED, WATCH } from './androidProject';

const sharedScript = readText(`${SHARED}/application.gradle`);
const phoneScript = readText('android/app/build.gradle');
const watchScript = readText('watch/wearos/app/build.gradle.kts');

/** Returns `type/name` for each resource that `directory` defines. */
function listResources(directory: string) {
  return listFiles(`${directory}/res`, '.xml').flatMap(path => {
    const type = basename(dirname(path)).split('-')[0];
    return type === 'values'
      ? [...readText(path).matchAll(/<(string|color|style) name="([^"]+)"/g)].map(
          ([, valueType, name]) => `${valueType}/${name}`,
        )
      : [`${type}/${parse(path).name}`];
  });
}

describe.each([
  { app: 'phone', script: phoneScript, directory: PHONE },
  { app: 'watch', script: watchScript, directory: WATCH },
])('the $app app', ({ script, directory }) => {
  test('takes its application id and signing configuration from the shared script', () => {
    expect(script).toContain('shared/application.gradle');
    expect(script).not.toMatch(/applicationId|signingConfig/);
  });

  test('defines every resource that it refers to', () => {
    const xml = readSources(directory, '.xml') + readSources(SHARED, '.xml');
    const references = [
      // The abc_ drawables belong to AppCompat.
      ...findAll(xml, /@((?:string|color|style|mipmap|xml|drawable(?!\/abc_))\/[\w.]+)/g),
      ...findAll(readSources(directory, '.kt'), /\bR\.(\w+\.\w+)/g).map(id => id.replace('.', '/')),
    ];
    const resources = [...listResources(directory), ...listResources(SHARED)];
    expect(references.filter(reference => !resources.includes(reference))).toEqual([]);
  });
});

test('both apps have the version of package.json', () => {
  expect(sharedScript).toContain(`versionName = "${packageConfig.version}"`);
});

test('a release is signed only with the upload key', () => {
  expect(findAll(sharedScript, /signingConfig = (.+)/g)).toEqual(['uploadConfig']);
});

test('the activity starts the component that index.js registers', () => {
  expect(readSources(PHONE, 'MainActivity.kt')).toContain(`String = "${appConfig.name}"`);
});

test('the TurboModule overrides every method of its spec', () => {
  const specMethods = findAll(readText('src/native/specs/NativeWatchLink.ts'), /^ {2}(\w+)\(/gm);
  const source = readSources(PHONE, 'WatchLinkModule.kt');
  expect(findAll(source, /override fun (\w+)\([^)]*promise: Promise/g)).toEqual(specMethods);
});

test('the TurboModule imports its base class from the codegen package', () => {
  const { javaPackageName } = packageConfig.codegenConfig.android;
  expect(readSources(PHONE, 'WatchLinkModule.kt')).toContain(
    `import ${javaPackageName}.NativeWatchLinkSpec`,
  );
});

test('the notification icon that JavaScript names exists', () => {
  const [iconName] = findAll(readText('src/native/push.ts'), /smallIcon: '(\w+)'/g);
  expect(listResources(SHARED)).toContain(`drawable/${iconName}`);
});

test('the fonts that the watch loads are in assets/', () => {
  const fontPaths = findAll(readSources(WATCH, '.kt'), /"(fonts\/.+\.ttf)"/g);
  expect(fontPaths).not.toEqual([]);
  expect(listFiles('assets')).toEqual(
    expect.arrayContaining(fontPaths.map(path => `assets/${path}`)),
  );
});

test('the core and the link import nothing from Android', () => {
  const sources = ['core', 'link'].map(name => readSources(`watch/wearos/${name}/src`, '.kt'));
  expect(findAll(sources.join('\n'), /^import ((?:android|com\.google).+)/gm)).toEqual([]);
});
