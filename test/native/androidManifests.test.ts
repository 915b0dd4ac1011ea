import {
  findAll,
  PHONE,
  readSources,
  readText,
  readXml,
  selectElements,
  WATCH,
  type XmlElement,
} from './androidProject';

const DATA_CHANGED = 'com.google.android.gms.wearable.DATA_CHANGED';

const [phoneManifest] = selectElements(readXml(`${PHONE}/AndroidManifest.xml`), 'manifest');
const [watchManifest] = selectElements(readXml(`${WATCH}/AndroidManifest.xml`), 'manifest');
const protocolSource = readSources('watch/wearos/link/src/main', 'DataLayerProtocol.kt');
const policySource = readSources('watch/wearos/core/src/main', 'PermissionPolicy.kt');

function getProtocolConstant(name: string) {
  return findAll(protocolSource, new RegExp(`const val ${name} = "(.+)"`, 'g'))[0];
}

function getPermissions(manifest: XmlElement) {
  return selectElements(manifest, 'uses-permission')
    .filter(({ $ }) => $.node !== 'remove')
    .map(({ $ }) => $.name.replace('android.permission.', ''));
}

/** Returns the merged `data` attributes of the filter for `action` and the component that has it. */
function findFilter(manifest: XmlElement, tagName: string, action: string) {
  const [filter] = selectElements(manifest, 'application', tagName).flatMap(component =>
    selectElements(component, 'intent-filter')
      .filter(element => selectElements(element, 'action').some(({ $ }) => $.name === action))
      .map(element => ({ component, element })),
  );
  const data: Record<string, string[]> = {};
  for (const { $ } of selectElements(filter.element, 'data')) {
    Object.entries($).forEach(([name, value]) => (data[name] = [...(data[name] ?? []), value]));
  }
  return { component: filter.component.$, data };
}

describe.each([
  { app: 'phone', manifest: phoneManifest, sources: `${PHONE}/java/app/mezzala` },
  { app: 'watch', manifest: watchManifest, sources: `${WATCH}/kotlin/app/mezzala/wear` },
])('the $app manifest', ({ manifest, sources }) => {
  const [application] = selectElements(manifest, 'application');
  const services = selectElements(application, 'service');

  test('names only classes that exist', () => {
    for (const { $ } of [application, ...selectElements(application, 'activity'), ...services]) {
      const source = readText(`${sources}${$.name.replaceAll('.', '/')}.kt`);
      expect(source).toContain(`class ${$.name.split('.').pop()}`);
    }
  });

  test('declares every service class', () => {
    const classNames = findAll(readSources(sources, '.kt'), /class (\w+) : \w*Service\(\)/g);
    expect(services.map(({ $ }) => $.name.split('.').pop()).sort()).toEqual(classNames.sort());
  });

  test('exports the Data Layer listener, so that Play services can bind it', () => {
    expect(findFilter(manifest, 'service', DATA_CHANGED).component.exported).toBe('true');
  });

  test('keeps routes out of system backups', () => {
    expect(application.$).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });
});

describe('the phone manifest', () => {
  test('requests no sensor, location or storage permission', () => {
    expect(getPermissions(phoneManifest)).toEqual(['INTERNET', 'POST_NOTIFICATIONS']);
  });

  test('leaves cleartext traffic to the build type', () => {
    const [application] = selectElements(phoneManifest, 'application');
    expect(application.$.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  });

  test('listens on the path that the watch writes', () => {
    expect(findFilter(phoneManifest, 'service', DATA_CHANGED).data).toEqual({
      scheme: ['wear'],
      host: ['*'],
      pathPrefix: [getProtocolConstant('MATCH_PATH_PREFIX')],
    });
  });

  test('opens FIT, GPX, TCX and archive files in the running activity', () => {
    const { component, data } = findFilter(phoneManifest, 'activity', 'android.intent.action.VIEW');
    expect(component.launchMode).toBe('singleTask');
    expect(data.scheme).toEqual(['content']);
    expect(data.mimeType).toEqual(
      expect.arrayContaining([
        'application/vnd.ant.fit',
        'application/gpx+xml',
        'application/vnd.garmin.tcx+xml',
        'application/zip',
        'application/octet-stream',
      ]),
    );
  });
});

describe('the watch manifest', () => {
  const serviceTypes = findAll(
    readSources(WATCH, 'MatchService.kt'),
    /FOREGROUND_SERVICE_TYPE_(\w+)/g,
  );

  test('declares exactly the permissions that the code needs', () => {
    expect(getPermissions(watchManifest).sort()).toEqual(
      [
        ...findAll(policySource, /"android\.permission\.(.+)"/g),
        ...serviceTypes.map(type => `FOREGROUND_SERVICE_${type}`),
        'FOREGROUND_SERVICE',
        'HIGH_SAMPLING_RATE_SENSORS',
        'VIBRATE',
        'WAKE_LOCK',
      ].sort(),
    );
  });

  test('declares BODY_SENSORS up to the API level before the code stops requesting it', () => {
    const [apiLevel] = findAll(policySource, /apiLevel >= (\d+)\) READ_HEART_RATE/g);
    expect(selectElements(watchManifest, 'uses-permission').map(({ $ }) => $)).toContainEqual({
      name: 'android.permission.BODY_SENSORS',
      maxSdkVersion: String(Number(apiLevel) - 1),
    });
  });

  test('declares the foreground service types that the service passes', () => {
    const services = selectElements(watchManifest, 'application', 'service');
    expect(services.map(({ $ }) => $)).toContainEqual({
      name: '.platform.MatchService',
      exported: 'false',
      foregroundServiceType: serviceTypes.join('|').toLowerCase(),
    });
  });

  test('listens on the paths that the phone writes', () => {
    expect(findFilter(watchManifest, 'service', DATA_CHANGED).data).toEqual({
      scheme: ['wear'],
      host: ['*'],
      path: [getProtocolConstant('PROFILE_PATH')],
      pathPrefix: ['RECEIPT_PATH_PREFIX', 'ACKNOWLEDGEMENT_PATH_PREFIX'].map(getProtocolConstant),
    });
  });

  test('advertises the capability that the phone looks for', () => {
    const resources = readXml(`${WATCH}/res/values/wear.xml`);
    expect(selectElements(resources, 'resources', 'string-array')).toMatchObject([
      { $: { name: 'android_wear_capabilities' }, item: [getProtocolConstant('WATCH_CAPABILITY')] },
    ]);
  });

  test('describes a watch app that depends on the phone and can see Health Services', () => {
    expect(watchManifest).toMatchObject({
      'uses-feature': [{ $: { name: 'android.hardware.type.watch' } }],
      queries: [{ package: [{ $: { name: 'com.google.android.wearable.healthservices' } }] }],
      application: [
        {
          'meta-data': [{ $: { name: 'com.google.android.wearable.standalone', value: 'false' } }],
        },
      ],
    });
  });
});
