import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import appJson from '../../app.json';
import packageJson from '../../package.json';
import {
  filePaths,
  IOS,
  listFiles,
  objects,
  phone,
  project,
  readConfigurations,
  readPlist,
  readText,
  ROOT,
  watch,
} from './iosProject';

const PURPOSE_KEYS = [
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];
const ICON_FONT = 'MaterialDesignIcons.ttf';
const PNG_COLOR_TYPE_RGB = 2;

describe('the project file', () => {
  test('has no dangling object id', () => {
    const ids = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g)!;
    expect(ids.filter(id => !(id in objects))).toEqual([]);
  });

  test('references only files that exist, apart from those of CocoaPods', () => {
    const paths = [...filePaths.values()].filter(path => !path.startsWith(join(IOS, 'Pods')));
    expect(paths.filter(path => !existsSync(path))).toEqual([]);
  });

  test('compiles every watch source once', () => {
    const expected = [
      ...listFiles('watch/watchos/App', /\.swift$/),
      ...listFiles('watch/watchos/Core/Sources', /\.swift$/),
    ];
    expect([...watch.sources].sort()).toEqual(expected.sort());
  });

  test('compiles every phone source and the files shared with the watch', () => {
    const expected = [
      ...listFiles('ios/Mezzala', /\.(swift|mm?)$/),
      ...watch.sources.filter(path => /\/(FileStore|HealthTypes|LinkKey)\.swift$/.test(path)),
    ];
    expect([...phone.sources].sort()).toEqual(expected.sort());
  });

  test('builds the watch app before the phone app', () => {
    expect(phone.target.dependencies.map(id => objects[id].target)).toEqual([watch.id]);
  });

  test('embeds the watch app', () => {
    const phase = phone.phases.find(({ name }) => name === 'Embed Watch Content');
    expect(phase).toMatchObject({ dstPath: '$(CONTENTS_FOLDER_PATH)/Watch', dstSubfolderSpec: 16 });
    expect(phase.files.map(id => objects[id].fileRef)).toEqual([watch.target.productReference]);
  });

  test('embeds it before the bundling script, which avoids a build cycle', () => {
    const names = phone.phases.map(({ name }) => name);
    expect(names.indexOf('Embed Watch Content')).toBeLessThan(
      names.indexOf('Bundle React Native code and images'),
    );
  });

  test('takes the version of package.json from one xcconfig file', () => {
    const configPath = join(IOS, 'Config.xcconfig');
    expect(
      readConfigurations(project).map(({ baseConfigurationReference: id }) => filePaths.get(id)),
    ).toEqual([configPath, configPath]);
    expect(readText(configPath)).toContain(`MARKETING_VERSION = ${packageJson.version}\n`);
  });
});

describe.each([phone, watch])('the $name target', app => {
  test('is called Mezzala', () => {
    expect(app.info.CFBundleDisplayName).toBe(appJson.displayName);
  });

  test('inherits its version and build number', () => {
    expect(app.info).toMatchObject({
      CFBundleShortVersionString: '$(MARKETING_VERSION)',
      CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
    });
    expect(app.settings.flatMap(Object.keys).join()).not.toMatch(/(MARKETING|PROJECT)_VERSION/);
  });

  test('has the same identity in Debug and Release', () => {
    const [debug, release] = app.settings;
    for (const key of ['PRODUCT_BUNDLE_IDENTIFIER', 'INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS']) {
      expect(release[key]).toBe(debug[key]);
    }
  });

  test('has the HealthKit entitlement', () => {
    expect(app.entitlements['com.apple.developer.healthkit']).toBe(true);
  });

  test('bundles exactly the fonts that it registers', () => {
    const fonts = app.resources.map(path => basename(path)).filter(name => name.endsWith('.ttf'));
    expect(app.info.UIAppFonts.filter(name => name !== ICON_FONT).sort()).toEqual(fonts.sort());
  });

  test('has an opaque icon of 1024 pixels', () => {
    const catalog = app.resources.find(path => path.endsWith('.xcassets'))!;
    const iconSet = join(
      catalog,
      `${app.settings[0].ASSETCATALOG_COMPILER_APPICON_NAME}.appiconset`,
    );
    const [{ filename }] = JSON.parse(readText(iconSet, 'Contents.json')).images;
    const png = readFileSync(join(iconSet, filename));
    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({ width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB });
  });

  test('bundles a privacy manifest that declares no tracking', () => {
    const manifest = app.resources.find(path => path.endsWith('PrivacyInfo.xcprivacy'))!;
    expect(readPlist(manifest).NSPrivacyTracking).toBe(false);
  });

  test('has a shared scheme that refers only to existing targets', () => {
    const scheme = readText(IOS, `Mezzala.xcodeproj/xcshareddata/xcschemes/${app.name}.xcscheme`);
    const ids = [...scheme.matchAll(/BlueprintIdentifier = "(\w+)"/g)].map(([, id]) => id);
    expect(ids).toContain(app.id);
    expect(project.targets).toEqual(expect.arrayContaining(ids));
  });
});

describe('the watch app', () => {
  test('is a single-target watchOS app', () => {
    for (const settings of watch.settings) {
      expect(settings).toMatchObject({
        SDKROOT: 'watchos',
        TARGETED_DEVICE_FAMILY: 4,
        SKIP_INSTALL: 'YES',
      });
    }
    expect(watch.info.WKApplication).toBe(true);
  });

  test('is identified as the companion of the phone app', () => {
    const phoneId = phone.settings[0].PRODUCT_BUNDLE_IDENTIFIER;
    expect(watch.info.WKCompanionAppBundleIdentifier).toBe(phoneId);
    expect(watch.settings[0].PRODUCT_BUNDLE_IDENTIFIER).toBe(`${phoneId}.watchkitapp`);
  });

  test('may run a workout, haptics and location updates in the background', () => {
    expect(watch.info).toMatchObject({
      WKBackgroundModes: ['workout-processing'],
      // Apple requires `audio` of an app that plays haptics during a workout session.
      UIBackgroundModes: ['audio', 'location'],
    });
  });

  test.each(PURPOSE_KEYS)('has the same %s as the phone', key => {
    expect(watch.info[key]).toContain(' ');
    expect(watch.info[key]).toBe(phone.info[key]);
  });

  test('registers every font that its theme uses', () => {
    const theme = readText(ROOT, 'watch/watchos/App/Views/Theme.swift');
    const fonts = [...theme.matchAll(/Font\.custom\("([^"]+)"/g)].map(([, name]) => `${name}.ttf`);
    expect(new Set(fonts)).toEqual(new Set(watch.info.UIAppFonts));
  });
});

describe('the phone app', () => {
  test('has no background mode, since it records nothing', () => {
    expect(phone.info.UIBackgroundModes).toBeUndefined();
  });

  test('registers every font asset and the icon font', () => {
    const fonts = listFiles('assets/fonts', /\.ttf$/).map(path => basename(path));
    expect(new Set(phone.info.UIAppFonts)).toEqual(new Set([...fonts, ICON_FONT]));
  });

  test('has a launch screen with a logo and a dark variant', () => {
    const { UIColorName, UIImageName } = phone.info.UILaunchScreen;
    const catalog = join(IOS, 'Mezzala/Images.xcassets');
    const { colors } = JSON.parse(readText(catalog, `${UIColorName}.colorset/Contents.json`));
    expect(colors.map(color => color.appearances?.[0].value)).toEqual([undefined, 'dark']);
    expect(existsSync(join(catalog, `${UIImageName}.imageset`))).toBe(true);
  });

  test('opens copies of FIT, GPX, TCX and ZIP files', () => {
    const extensions = new Map<string, string>(
      phone.info.UTImportedTypeDeclarations.map(type => [
        type.UTTypeIdentifier,
        type.UTTypeTagSpecification['public.filename-extension'][0],
      ]),
    ).set('public.zip-archive', 'zip');
    const openedTypes = phone.info.CFBundleDocumentTypes.flatMap(type => type.LSItemContentTypes);
    expect(openedTypes.map(type => extensions.get(type))).toEqual(['fit', 'gpx', 'tcx', 'zip']);
    expect(phone.info.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('has the Sign in with Apple entitlement', () => {
    expect(phone.entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
  });

  test('does not allow arbitrary cleartext connections', () => {
    expect(phone.info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('starts the component that index.js registers', () => {
    expect(readText(IOS, 'Mezzala/SceneDelegate.swift')).toContain(
      `withModuleName: "${appJson.name}"`,
    );
  });

  test('implements the module class that codegen looks up', () => {
    const className = packageJson.codegenConfig.ios.modulesProvider.WatchLink;
    expect(readText(IOS, `Mezzala/WatchLink/${className}.mm`)).toContain(
      `@implementation ${className}\n`,
    );
  });
});
