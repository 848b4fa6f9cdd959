// Holds the iOS and Android projects against what the installed native libraries say that they need.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TRANSLATED_LANGUAGES } from '@vanward/shared';
import { describe, expect, test } from 'vitest';

const APP = join(__dirname, '..');
const MODULES = join(APP, '../../node_modules');
const LANGUAGES = ['en', ...TRANSLATED_LANGUAGES];

const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
const found = (text: string, pattern: RegExp) =>
  [...text.matchAll(new RegExp(pattern, 'g'))].map(([, value]) => value);

/** The text of every file below a folder whose name matches. */
const readAll = (folder: string, name: RegExp, recursive = true) =>
  existsSync(folder)
    ? readdirSync(folder, { recursive })
        .filter(file => name.test(file))
        .map(file => read(folder, file))
        .join('\n')
    : '';

const libraries = Object.keys(
  JSON.parse(read(APP, 'package.json')).dependencies
)
  .map(name => join(MODULES, name))
  .filter(folder => readAll(folder, /\.podspec$/, false));
const inLibraries = (folders: string[], name: RegExp, recursive?: boolean) =>
  libraries
    .flatMap(library =>
      folders.map(folder => readAll(join(library, folder), name, recursive))
    )
    .join('\n');

const adapters = readAll(
  join(APP, 'src/device/native'),
  /^(?!.*__tests__).*\.tsx?$/
);

describe('iOS', () => {
  const plist = read(APP, 'ios/Vanward/Info.plist');
  const podfile = read(APP, 'ios/Podfile');
  const project = read(APP, 'ios/Vanward.xcodeproj/project.pbxproj');
  const handlers = found(podfile, /setup_permissions\(%w\[(.*)\]\)/)[0].split(
    ' '
  );
  const sourceOf = handler =>
    readAll(join(MODULES, 'react-native-permissions/ios', handler), /\.mm$/);

  test('the Podfile builds a handler for each permission that the app asks for', () => {
    const asked = found(adapters, /\bIOS\.([A-Z_]+)/);
    const built = handlers.flatMap(handler =>
      found(sourceOf(handler), /@"ios\.permission\.(\w+)"/)
    );
    expect(asked).toContain('CAMERA');
    expect(built).toEqual(expect.arrayContaining(asked));
  });

  test.each(handlers)(
    'Info.plist gives the reason that the %s handler demands',
    handler => {
      const keys = found(sourceOf(handler), /@"(NS\w+UsageDescription\w*)"/);
      expect(keys).not.toEqual([]);
      for (const key of keys)
        expect(plist).toMatch(
          new RegExp(`<key>${key}</key>\\s*<(dict>|string>\\w)`)
        );
    }
  );

  test('each language is declared, and its prompts are built in', () => {
    const [declared] = found(
      plist,
      /CFBundleLocalizations<\/key>([^]*?)<\/array>/
    );
    const [regions] = found(project, /knownRegions = \(([^)]*)/);
    expect(found(declared, /<string>(\w+)/)).toEqual(LANGUAGES);
    expect(found(regions, /\b([a-z]{2}),/)).toEqual(LANGUAGES);
    expect(
      found(project, /path = Vanward\/(\w+)\.lproj\/InfoPlist\.strings/)
    ).toEqual(LANGUAGES);
    expect(project).toContain('/* InfoPlist.strings in Resources */,');
  });

  test.each(TRANSLATED_LANGUAGES)(
    'each prompt is translated into %s',
    language => {
      const prompts = found(plist, /<key>(\w+)<\/key>\s*<string>[^<]+\.</);
      const translated = read(
        APP,
        `ios/Vanward/${language}.lproj/InfoPlist.strings`
      );
      expect(prompts).toContain('NSCameraUsageDescription');
      expect(found(translated, /\n"(\w+)" = "[^"]+";/).sort()).toEqual(
        prompts.sort()
      );
    }
  );

  test('location goes on in the background', () => {
    const [mode] = found(
      readAll(
        join(MODULES, '@react-native-community/geolocation/ios'),
        /\.mm$/
      ),
      /backgroundModes containsObject:@"(\w+)"/
    );
    expect(
      found(plist, /UIBackgroundModes<\/key>([^]*?)<\/array>/)[0]
    ).toContain(`>${mode}<`);
  });

  test('no library needs a later iOS than the app, and earlier pod targets are raised', () => {
    const targets = found(project, /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/).map(
      Number
    );
    const needed = found(
      inLibraries(['.'], /\.podspec$/, false),
      /\bios(?:\.deployment_target)?[\s,:=>]+['"](\d+\.\d+)/
    ).map(Number);
    expect(needed.length).toBeGreaterThan(10);
    expect(Math.max(...needed)).toBeLessThanOrEqual(Math.min(...targets));
    expect(podfile).toMatch(
      /pods_project\.targets[^]*IPHONEOS_DEPLOYMENT_TARGET/
    );
  });

  test('the scene delegate is named, compiled, and passes links on', () => {
    const [name] = found(plist, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/);
    const swiftFiles = readdirSync(join(APP, 'ios/Vanward')).filter(file =>
      file.endsWith('.swift')
    );
    expect(found(project, /\/\* (\w+\.swift) in Sources \*\/,/).sort()).toEqual(
      swiftFiles
    );
    expect(read(APP, `ios/Vanward/${name}.swift`)).toMatch(
      /UIWindowSceneDelegate[^]*connectionOptions\.urlContexts[^]*openURLContexts[^]*RCTLinkingManager/
    );
  });

  test('the app delegate has the window, from which the file viewer is presented', () => {
    expect(
      readAll(join(MODULES, 'react-native-blob-util/ios'), /\.mm$/)
    ).toContain('delegate] window]');
    expect(read(APP, 'ios/Vanward/AppDelegate.swift')).toContain(
      'self.window = window'
    );
  });

  test('the privacy manifest covers each kind of API that a library declares', () => {
    const category = /<string>(NSPrivacyAccessedAPICategory\w+)/;
    const used = found(
      inLibraries(['ios', 'apple', 'React/Resources'], /\.xcprivacy$/),
      category
    );
    expect(used).not.toEqual([]);
    expect(
      found(read(APP, 'ios/Vanward/PrivacyInfo.xcprivacy'), category)
    ).toEqual(expect.arrayContaining(used));
  });
});

describe('Android', () => {
  const manifest = read(APP, 'android/app/src/main/AndroidManifest.xml');
  const permission = /<uses-permission[^>]*"android\.permission\.(\w+)"/;
  const removed = found(manifest, /permission\.(\w+)" tools:node="remove"/);
  const merged = new Set(
    found(
      manifest +
        inLibraries(['android/src/main'], /^AndroidManifest\w*\.xml$/, false),
      permission
    ).filter(name => !removed.includes(name))
  );
  const asked = found(adapters, /\bANDROID\.([A-Z_]+)/);

  test('each permission that the app asks for is declared', () => {
    expect(asked).toContain('ACCESS_BACKGROUND_LOCATION');
    expect([...merged]).toEqual(
      expect.arrayContaining([...asked, 'POST_NOTIFICATIONS'])
    );
  });

  test('each language is declared', () => {
    const [name] = found(manifest, /android:localeConfig="@xml\/(\w+)"/);
    const config = read(APP, `android/app/src/main/res/xml/${name}.xml`);
    expect(found(config, /<locale android:name="(\w+)"/)).toEqual(LANGUAGES);
  });

  // The image picker refuses to open the camera while CAMERA is declared and not granted.
  test('no library brings a permission that needs a consent which the app never asks for', () => {
    const needsConsent =
      /CAMERA|RECORD_AUDIO|EXTERNAL_STORAGE|READ_MEDIA|PHONE|CONTACTS/;
    expect(
      [...merged].filter(
        name => needsConsent.test(name) && !asked.includes(name)
      )
    ).toEqual([]);
  });

  test('the foreground service has the type that the app starts it with, and its permission', () => {
    const [type] = found(adapters, /FOREGROUND_SERVICE_TYPE_(\w+)/);
    expect(manifest).toContain(
      `android:foregroundServiceType="${type.toLowerCase()}"`
    );
    expect([...merged]).toEqual(
      expect.arrayContaining([
        'FOREGROUND_SERVICE',
        `FOREGROUND_SERVICE_${type}`,
      ])
    );
  });

  test.each([
    ['minSdk', 'minSdkVersion'],
    ['compileSdk', 'compileSdkVersion'],
    ['kotlin', 'kotlinVersion'],
    ['ndkVersion', 'ndkVersion'],
  ])("%s is React Native's", (theirs, ours) => {
    const [version] = found(
      read(MODULES, 'react-native/gradle/libs.versions.toml'),
      new RegExp(`\\n${theirs} = "(.*)"`)
    );
    expect(
      found(
        read(APP, 'android/build.gradle'),
        new RegExp(`${ours} = "?([\\d.]+)`)
      )
    ).toEqual([version]);
  });
});
