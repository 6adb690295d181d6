import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { name as appName } from '../../app.json';
import {
  buildDetectionUrl,
  INSTALLABLE_APP_IDS,
} from '../../src/domain/places/navigationApps';
import { fontFamilies } from '../../src/theme/tokens';
import { startNotifier } from '../../test/nativeModules/startNotifier';
import { listProjectFiles, readProjectFile } from '../../test/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/zonebell`;

const xmlFiles = listProjectFiles(MAIN_DIRECTORY).filter(file =>
  file.endsWith('.xml'),
);
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const { manifest } = parseXmlFile('AndroidManifest.xml');

function parseXmlFile(relativePath) {
  return xmlParser.parse(readProjectFile(`${MAIN_DIRECTORY}/${relativePath}`));
}

/** Lists the resources that `file` defines, each as `@type/name`. */
function listDefinedResources(file) {
  const { dir, name } = path.parse(file);
  const [type] = path.basename(dir).split('-');
  if (type !== 'values') {
    return [`@${type}/${name}`];
  }
  const matches = readProjectFile(file).matchAll(
    /<(color|string|style) name="(\w+)"/g,
  );
  return [...matches].map(
    ([, valueType, valueName]) => `@${valueType}/${valueName}`,
  );
}

it.each(xmlFiles)('%s is well-formed', file => {
  expect(XMLValidator.validate(readProjectFile(file))).toBe(true);
});

it('defines exactly the resources that XML files and the notifier reference', async () => {
  const { scheduleNotification } = await startNotifier('android');
  const { notification } = await scheduleNotification();
  const references = [
    `@drawable/${notification.android.smallIcon}`,
    ...xmlFiles.flatMap(
      file => readProjectFile(file).match(/@\w+\/\w+/g) ?? [],
    ),
    // AppCompat defines the resources whose names start with abc_.
  ].filter(reference => !reference.includes('/abc_'));

  const definitions = listProjectFiles(`${MAIN_DIRECTORY}/res`).flatMap(
    listDefinedResources,
  );

  expect(new Set(definitions)).toEqual(new Set(references));
});

it.each(Object.values(fontFamilies))('packages the font %s', family => {
  const [, relativePath] = readProjectFile('android/app/build.gradle').match(
    /assets\.srcDir "(.+)"/,
  );
  const assetDirectory = path.join('android/app', relativePath);

  expect(listProjectFiles(assetDirectory)).toContain(
    `${assetDirectory}/fonts/${family}.ttf`,
  );
});

it('starts the component that app.json names', () => {
  expect(readProjectFile(`${SOURCE_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

describe('the manifest', () => {
  const { application, 'uses-permission': permissions } = manifest;

  it('requests only the permissions that the app uses', () => {
    const names = permissions
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name.replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it("overrides a library's maxSdkVersion for exact alarms", () => {
    expect(permissions).toContainEqual({
      name: 'android.permission.SCHEDULE_EXACT_ALARM',
      node: 'replace',
    });
  });

  it.each([application, application.activity, application.receiver])(
    'names the existing class $name',
    ({ name }) => {
      const className = name.slice(1);

      expect(readProjectFile(`${SOURCE_DIRECTORY}/${className}.kt`)).toContain(
        `class ${className} `,
      );
    },
  );

  it.each(INSTALLABLE_APP_IDS)('allows detecting the %s app', appId => {
    const [scheme] = buildDetectionUrl(appId, 'android').split(':');

    expect(manifest.queries.intent.map(({ data }) => data.scheme)).toContain(
      scheme,
    );
  });

  it('receives time zone changes', () => {
    expect(application.receiver['intent-filter'].action.name).toBe(
      'android.intent.action.TIMEZONE_CHANGED',
    );
  });

  it('leaves cleartext traffic to the build type', () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  });

  it('enables system backup', () => {
    expect(application.allowBackup).toBe('true');
  });
});

describe('the backup rules', () => {
  const storeOnly = { include: { domain: 'database', path: 'async-storage/' } };

  it('cover only the store from Android 12 on', () => {
    expect(parseXmlFile('res/xml/data_extraction_rules.xml')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': storeOnly,
        'device-transfer': storeOnly,
      },
    });
  });

  it('cover only the store on earlier versions', () => {
    expect(parseXmlFile('res/xml/full_backup_content.xml')).toEqual({
      'full-backup-content': storeOnly,
    });
  });
});

it('never signs a release build with the debug key', () => {
  const [, releaseBuildType] = readProjectFile(
    'android/app/build.gradle',
  ).match(/buildTypes \{.*?release \{(.*?)\}/s);

  expect(releaseBuildType.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});
