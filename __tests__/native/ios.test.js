import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import { PNG } from 'pngjs';
import xcode from 'xcode';

import { name as appName } from '../../app.json';
import {
  buildDetectionUrl,
  INSTALLABLE_APP_IDS,
} from '../../src/domain/places/navigationApps';
import { LANGUAGES } from '../../src/i18n/i18n';
import { fontFamilies } from '../../src/theme/tokens';
import {
  listProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from '../../test/projectFiles';

const ASSET_CATALOG = 'ios/Zonebell/Images.xcassets';

const project = xcode
  .project(resolveProjectPath('ios/Zonebell.xcodeproj/project.pbxproj'))
  .parseSync();
const objectsById = Object.assign(
  {},
  ...Object.values(project.hash.project.objects),
);
const target = project.getFirstTarget().firstTarget;
const buildPhases = target.buildPhases.map(({ value }) => objectsById[value]);
const appFiles = listProjectFiles('ios/Zonebell');
const info = plist.parse(readProjectFile('ios/Zonebell/Info.plist'));

/** Lists `{ ids, filePath }` for each file below object `id`; `ids` includes its groups. */
function listReferences(id, directory = 'ios', groupIds = []) {
  const { path: quotedPath = '', children } = objectsById[id];
  const filePath = path.join(directory, quotedPath.replaceAll('"', ''));
  const ids = [...groupIds, id];
  return children
    ? children.flatMap(({ value }) => listReferences(value, filePath, ids))
    : [{ ids, filePath }];
}

function listPhaseFiles(phaseType) {
  const { files } = buildPhases.find(({ isa }) => isa === phaseType);
  const builtIds = files.map(({ value }) => objectsById[value].fileRef);
  return listReferences(project.getFirstProject().firstProject.mainGroup)
    .filter(({ ids }) => ids.some(id => builtIds.includes(id)))
    .map(({ filePath }) => filePath)
    .sort();
}

describe('the Xcode project', () => {
  it('compiles exactly the source files on disk', () => {
    const expected = appFiles.filter(file => /\.(swift|m)$/.test(file));

    expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(expected);
  });

  it('bundles exactly the fonts and resources on disk', () => {
    const expected = [
      ASSET_CATALOG,
      ...listProjectFiles('assets/fonts'),
      ...appFiles.filter(file => /\.(strings|xcprivacy)$/.test(file)),
    ];

    expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual(expected.sort());
  });

  it.each(['Debug', 'Release'])(
    'sets the identifier and entitlements for %s',
    name => {
      const { buildConfigurations } =
        objectsById[target.buildConfigurationList];
      const { value } = buildConfigurations.find(
        ({ comment }) => comment === name,
      );

      expect(objectsById[value].buildSettings).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: 'app.zonebell',
        CODE_SIGN_ENTITLEMENTS: 'Zonebell/Zonebell.entitlements',
        INFOPLIST_FILE: 'Zonebell/Info.plist',
      });
    },
  );

  it('runs the script that copies the version from package.json', () => {
    expect(buildPhases.map(phase => phase.shellScript)).toContainEqual(
      expect.stringContaining('scripts/finalize-info-plist.sh'),
    );
  });

  it('has a well-formed shared scheme', () => {
    const scheme = readProjectFile(
      'ios/Zonebell.xcodeproj/xcshareddata/xcschemes/Zonebell.xcscheme',
    );

    expect(XMLValidator.validate(scheme)).toBe(true);
  });

  it('starts the component that app.json names', () => {
    expect(readProjectFile('ios/Zonebell/SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });
});

describe('Info.plist', () => {
  it("registers the theme's fonts and the icon font", () => {
    const families = [...Object.values(fontFamilies), 'MaterialDesignIcons'];

    expect(info.UIAppFonts).toEqual(
      families.map(family => `${family}.ttf`).sort(),
    );
  });

  it.each(INSTALLABLE_APP_IDS)('allows detecting the %s app', appId => {
    const [scheme] = buildDetectionUrl(appId, 'ios').split(':');

    expect(info.LSApplicationQueriesSchemes).toContain(scheme);
  });

  it('enables background fetch', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  it('has no App Transport Security exception', () => {
    expect(info).not.toHaveProperty('NSAppTransportSecurity');
  });

  it.each(LANGUAGES.map(({ id }) => id))(
    'has every permission text in %s',
    language => {
      const strings = readProjectFile(
        `ios/Zonebell/${language}.lproj/InfoPlist.strings`,
      );

      const keys = [...strings.matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(
        ([, key]) => key,
      );

      expect(keys).toEqual(
        Object.keys(info).filter(key => key.endsWith('UsageDescription')),
      );
    },
  );
});

it.each([
  ['Debug', '', 0],
  ['Release', 'https://api.example.com', 0],
  ['Release', 'http://api.example.com', 1],
  ['Release', '', 1],
])(
  'exits a %s build check of API URL "%s" with status %i',
  (configuration, apiUrl, expected) => {
    const { status } = spawnSync(
      resolveProjectPath('ios/scripts/verify-api-url.sh'),
      {
        env: { CONFIGURATION: configuration, ZONEBELL_API_URL: apiUrl },
      },
    );

    expect(status).toBe(expected);
  },
);

it('is entitled to time-sensitive notifications', () => {
  expect(
    plist.parse(readProjectFile('ios/Zonebell/Zonebell.entitlements')),
  ).toMatchObject({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

it('declares no tracking in the privacy manifest', () => {
  const manifest = plist.parse(
    readProjectFile('ios/Zonebell/PrivacyInfo.xcprivacy'),
  );

  expect(manifest.NSPrivacyTracking).toBe(false);
});

describe('the asset catalog', () => {
  it('references exactly the images on disk', () => {
    const referencedImages = appFiles
      .filter(file => file.endsWith('Contents.json'))
      .flatMap(file => {
        const { images = [] } = JSON.parse(readProjectFile(file));
        return images.map(({ filename }) => path.join(file, '..', filename));
      });

    expect(referencedImages).toEqual(
      appFiles.filter(file => file.endsWith('.png')),
    );
  });

  it("contains the launch screen's color and image", () => {
    const { UIColorName, UIImageName } = info.UILaunchScreen;

    expect(appFiles).toEqual(
      expect.arrayContaining([
        `${ASSET_CATALOG}/${UIColorName}.colorset/Contents.json`,
        `${ASSET_CATALOG}/${UIImageName}.imageset/Contents.json`,
      ]),
    );
  });

  it('has a 1024-pixel app icon without an alpha channel', () => {
    const iconPath = resolveProjectPath(
      `${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    );

    const { width, height, alpha } = PNG.sync.read(fs.readFileSync(iconPath));

    expect({ width, height, alpha }).toEqual({
      width: 1024,
      height: 1024,
      alpha: false,
    });
  });
});
