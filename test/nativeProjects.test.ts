import { XMLParser } from 'fast-xml-parser';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse as parseFont } from 'opentype.js';
import resolveTailwindConfig from 'tailwindcss/resolveConfig';
import { devDependencies, version } from '../package.json';
import { dayPalette, nightPalette, typefaces } from '../src/theme/tokens';

function parseXmlFile(path: string) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tagName => tagName.startsWith('uses-permission'),
  }).parse(readFileSync(path));
}

/** Applies the manifest merger's rule: every declaration, less those with `tools:node="remove"`. */
function mergePermissions(manifestPaths: string[]) {
  const declarations = manifestPaths
    .map(path => parseXmlFile(path).manifest)
    .flatMap(manifest => [
      manifest['uses-permission'] ?? [],
      manifest['uses-permission-sdk-23'] ?? [],
    ])
    .flat();
  const removedNames = declarations.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const names = declarations.map(({ name }) => name).filter(name => !removedNames.includes(name));
  return [...new Set(names)];
}

describe('the Android project', () => {
  const getAppManifestPath = (sourceSet: string) =>
    `android/app/src/${sourceSet}/AndroidManifest.xml`;
  let linkedLibraries: { name: string; platforms: { android: { sourceDir: string } } }[];

  function findLibraryManifestPaths() {
    return linkedLibraries.flatMap(({ platforms }) => {
      const sourceDirectory = join(platforms.android.sourceDir, 'src');
      return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
        .filter(path => /AndroidManifest\w*\.xml$/.test(path))
        .map(path => join(sourceDirectory, path));
    });
  }

  beforeAll(() => {
    const output = execFileSync('npx', ['react-native', 'config'], { encoding: 'utf8' });
    linkedLibraries = Object.values(JSON.parse(output).dependencies).filter(
      ({ platforms }) => platforms.android,
    );
  });

  test('a release has the camera permission and no other, libraries included', () => {
    const manifestPaths = [
      getAppManifestPath('release'),
      getAppManifestPath('main'),
      ...findLibraryManifestPaths(),
    ];
    expect(mergePermissions(manifestPaths)).toEqual(['android.permission.CAMERA']);
  });

  test('libraries declare only the permission that the app removes', () => {
    expect(mergePermissions(findLibraryManifestPaths())).toEqual([
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('a debug build has network access for Metro', () => {
    expect(mergePermissions([getAppManifestPath('debug'), getAppManifestPath('main')])).toContain(
      'android.permission.INTERNET',
    );
  });

  test('does not link react-native-mail', () => {
    expect(linkedLibraries.map(({ name }) => name)).not.toContain('react-native-mail');
  });

  test('declares the query for mail apps', () => {
    expect(parseXmlFile(getAppManifestPath('main')).manifest.queries.intent).toEqual({
      action: { name: 'android.intent.action.VIEW' },
      data: { scheme: 'mailto' },
    });
  });

  describe('the system backup', () => {
    const dataDomains = ['root', 'file', 'database', 'sharedpref', 'external'];
    const buildRules = (attributes = {}) =>
      dataDomains.map(domain => ({ domain, path: '.', ...attributes }));
    const parseResource = (path: string) => parseXmlFile(`android/app/src/main/res/${path}.xml`);

    test('is governed by the rule files', () => {
      expect(parseXmlFile(getAppManifestPath('main')).manifest.application).toMatchObject({
        allowBackup: 'true',
        dataExtractionRules: '@xml/data_extraction_rules',
        fullBackupContent: '@xml/backup_rules',
      });
    });

    test('on Android 12 and later, copies everything to a new phone and nothing to the cloud', () => {
      expect(parseResource('xml/data_extraction_rules')['data-extraction-rules']).toEqual({
        'cloud-backup': { exclude: buildRules() },
        'device-transfer': { include: buildRules() },
      });
    });

    test('on Android 9 to 11, copies data only to a new phone', () => {
      expect(parseResource('xml-v28/backup_rules')['full-backup-content']).toEqual({
        include: buildRules({ requireFlags: 'deviceToDeviceTransfer' }),
      });
    });

    test('on Android 7 and 8, copies nothing', () => {
      expect(parseResource('xml/backup_rules')['full-backup-content']).toEqual({
        exclude: buildRules(),
      });
    });
  });

  test.each([
    ['values', dayPalette],
    ['values-night', nightPalette],
  ])('%s/colors.xml matches the palette', (directory, palette) => {
    expect(
      parseXmlFile(`android/app/src/main/res/${directory}/colors.xml`).resources.color,
    ).toEqual([
      { name: 'background', '#text': palette.background },
      { name: 'primary', '#text': palette.primary },
    ]);
  });
});

describe('the iOS project', () => {
  const project = readFileSync('ios/Triplicate.xcodeproj/project.pbxproj', 'utf8');
  const infoPlist = readFileSync('ios/Triplicate/Info.plist', 'utf8');

  test('has the version in package.json', () => {
    expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
  });

  test("raises every pod target to the app's deployment target", () => {
    const podfile = readFileSync('ios/Podfile', 'utf8');
    const appTargets = new Set(project.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[^;]+/g));
    expect(podfile.match(/(?<=^MIN_IOS_VERSION = ')[^']+/gm)).toEqual([...appTargets]);
    expect(podfile).toMatch(/react_native_post_install\(.*\n\s+raise_deployment_targets\(/);
  });

  // Before 20.2, `run-ios` opens Simulator.app, which Xcode 27 does not have.
  test('is run by version 20.2 or later of the CLI', () => {
    const cliVersion = devDependencies['@react-native-community/cli-platform-ios'];
    expect(cliVersion.localeCompare('20.2.0', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  });

  test('has usage descriptions for the camera and photo library only', () => {
    expect(infoPlist.match(/\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(Object.values(typefaces))('bundles the font %s', fontFamily => {
    expect(project).toContain(`/* ${fontFamily}.ttf in Resources */,`);
    expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
  });
});

test.each(readdirSync('patches'))('docs/phone-builds.md explains %s', fileName => {
  expect(readFileSync('docs/phone-builds.md', 'utf8')).toContain(fileName);
});

// Android finds a font by its file name, and iOS by its PostScript name.
test.each(Object.values(typefaces))('%s is both a file name and a PostScript name', fontFamily => {
  const font = parseFont(new Uint8Array(readFileSync(`assets/fonts/${fontFamily}.ttf`)).buffer);
  expect(font.getEnglishName('postScriptName')).toBe(fontFamily);
});

test("NativeWind's phone preset resolves each font class to Inter", () => {
  const environment = jest.replaceProperty(process, 'env', {
    ...process.env,
    NATIVEWIND_OS: 'ios',
  });
  const { theme } = resolveTailwindConfig(require('../tailwind.config'));
  environment.restore();
  expect(theme.fontFamily).toMatchObject({
    sans: [typefaces.regular],
    medium: [typefaces.medium],
    semibold: [typefaces.semibold],
    bold: [typefaces.bold],
  });
});
