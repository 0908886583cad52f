import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import packageJson from '../../package.json';
import { findForbiddenSources } from '../../scripts/bundleSources';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { FONT_FAMILIES } from '../../src/theme/tokens';

const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

function findMatches(path, pattern) {
  return [...readFileSync(path, 'utf8').matchAll(pattern)].map(match => match[1]);
}

describe('Android project', () => {
  test('keeps only the permissions in use, of those in the source manifests of libraries', () => {
    const libraryManifests = Object.keys(packageJson.dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync);
    const removedPermissions = findMatches(APP_MANIFEST, /permission\.(\w+)" tools:node="remove"/g);

    const permissions = [APP_MANIFEST, ...libraryManifests]
      .flatMap(path => findMatches(path, /android\.permission\.(\w+)/g))
      .filter(permission => !removedPermissions.includes(permission));

    expect([...new Set(permissions)].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])('has the background colours of the theme in %s', (directory, colors) => {
    const path = `android/app/src/main/res/${directory}/colors.xml`;

    expect(findMatches(path, /"background_\w+">(#\w+)/g)).toEqual([
      colors.backgroundTop,
      colors.backgroundMiddle,
      colors.backgroundBottom,
    ]);
  });
});

describe('iOS project', () => {
  test.each([
    ['ios/Chalkdeck/Info.plist', /<string>(\S+)\.otf</g],
    ['ios/Chalkdeck.xcodeproj/project.pbxproj', /(\S+)\.otf in Resources \*\/,/g],
  ])('lists every font of the theme in %s', (path, pattern) => {
    expect(findMatches(path, pattern).sort()).toEqual(Object.values(FONT_FAMILIES).sort());
  });

  test('declares the scene delegate that the iOS 27 SDK requires', () => {
    const pattern = /UISceneDelegateClassName<\/key>\s*<string>(\S+)</g;

    expect(findMatches('ios/Chalkdeck/Info.plist', pattern)).toEqual([
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    ]);
  });

  test('compiles both delegates', () => {
    expect(
      findMatches('ios/Chalkdeck.xcodeproj/project.pbxproj', /(\S+) in Sources \*\/,/g),
    ).toEqual(['AppDelegate.swift', 'SceneDelegate.swift']);
  });

  test.each(['en', 'ko'])('has the name and every permission string in %s', language => {
    const usageKeys = findMatches('ios/Chalkdeck/Info.plist', /<key>(\w+UsageDescription)</g);

    expect(findMatches(`ios/Chalkdeck/${language}.lproj/InfoPlist.strings`, /^"(\w+)"/gm)).toEqual([
      'CFBundleDisplayName',
      ...usageKeys,
    ]);
  });
});

describe('API_URL check of an iOS release', () => {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'chalkdeck-'));
  const runCheck = path => spawnSync('sh', ['ios/check-api-url.sh', path]).status;
  afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

  test.each([
    ['API_URL=https://api.example.com', 0],
    ['API_URL="https://api.example.com"', 0],
    ['API_URL=http://api.example.com', 1],
    ['API_URL=https://', 1],
    ['# API_URL=https://api.example.com', 1],
  ])('given %s, exits with status %d', (line, expectedStatus) => {
    const path = join(temporaryDirectory, '.env.production');
    writeFileSync(path, `${line}\n`);

    expect(runCheck(path)).toBe(expectedStatus);
  });

  test('fails when the file is missing', () => {
    expect(runCheck(join(temporaryDirectory, 'missing'))).toBe(1);
  });
});

describe('bundle check', () => {
  test('reports development code and browser packages only', () => {
    const sourcePaths = [
      'src/native/index.ts',
      'dev/standIns/clock.ts',
      'node_modules/library/dev/index.js',
      'node_modules/react-native-web/index.js',
      'node_modules/react-native-webview/index.js',
    ];

    expect(findForbiddenSources(sourcePaths)).toEqual([
      'dev/standIns/clock.ts',
      'node_modules/react-native-web/index.js',
    ]);
  });
});
