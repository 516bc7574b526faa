import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import app from '../../app.json';
import { version } from '../../package.json';
import { COLORS, FONTS } from '../../src/constants/theme';

const ID = 'com.nightjar.medicinelog';
const RES = 'android/app/src/main/res';

const read = file => readFileSync(file, 'utf8');
const filesUnder = folder => readdirSync(folder, { recursive: true }).map(file => `${folder}/${file}`);
const xml = file => new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(read(file));
const constantIn = (file, name) => read(`src/device/phone/${file}`).match(`const ${name} = '(.+)'`)[1];
const png = file => {
  const bytes = readFileSync(file);
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), alpha: bytes[25] >= 4 };
};

test('every XML file is well formed', () => {
  const files = ['android/app/src', 'ios/Nightjar', 'ios/Nightjar.xcodeproj']
    .flatMap(filesUnder)
    .filter(file => /\.(xml|plist|xcprivacy|entitlements|storyboard|xcscheme)$/.test(file));
  expect(files.length).toBeGreaterThan(10);
  expect(files.filter(file => XMLValidator.validate(read(file)) !== true)).toEqual([]);
});

describe('Android', () => {
  const manifest = xml('android/app/src/main/AndroidManifest.xml').manifest;
  const gradle = read('android/app/build.gradle');
  const resources = filesUnder(RES).map(
    file => `${basename(dirname(file)).split('-')[0]}/${basename(file).split('.')[0]}`,
  );

  test("has the app's id, name and version", () => {
    expect(gradle).toContain(`applicationId "${ID}"`);
    expect([gradle.match(/versionName "(.+)"/)[1], app.version]).toEqual([version, version]);
    expect(read(`android/app/src/main/java/${ID.replaceAll('.', '/')}/MainActivity.kt`)).toContain(`"${app.name}"`);
  });

  test('has every resource that its XML names', () => {
    const text = filesUnder('android/app/src')
      .filter(file => file.endsWith('.xml'))
      .map(read)
      .join();
    const values = [...text.matchAll(/<(color|string|style) name="(\w+)"/g)].map(([, type, name]) => `${type}/${name}`);
    const named = [...text.matchAll(/[">]@(\w+\/(?!abc_)\w+)/g)].map(match => match[1]);
    expect(named).toContain('mipmap/ic_launcher_monochrome');
    expect([...resources, ...values]).toEqual(expect.arrayContaining(named));
  });

  test('has the transparent small icon that the notifier names, and the fonts', () => {
    const icon = `${RES}/drawable-xxhdpi/${constantIn('notifier.ts', 'SMALL_ICON')}.png`;
    expect(png(icon)).toEqual({ width: 72, height: 72, alpha: true });
    const assets = `android/app/${gradle.match(/assets\.srcDir "(.+)"/)[1]}`;
    expect(readdirSync(`${assets}/fonts`)).toEqual(Object.values(FONTS).map(font => `${font}.ttf`));
  });

  test('lets nothing leave the phone', () => {
    expect(xml('android/app/src/release/AndroidManifest.xml').manifest['uses-permission']).toEqual({
      'android:name': 'android.permission.INTERNET',
      'tools:node': 'remove',
    });
    expect(manifest.application['android:allowBackup']).toBe('false');
    const rules = xml(`${RES}/${manifest.application['android:dataExtractionRules'].slice(1)}.xml`);
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' }));
    expect(rules['data-extraction-rules']).toEqual({ 'cloud-backup': { exclude }, 'device-transfer': { exclude } });
  });

  test("finds Notifee's core, and sets alarms again after an update", () => {
    const repository = read('android/build.gradle').match(/uri\("\$rootDir(.+)"\)/)[1];
    expect(existsSync(`android${repository}/app/notifee/core`)).toBe(true);
    expect(manifest.application.receiver['intent-filter'].action['android:name']).toMatch(/MY_PACKAGE_REPLACED$/);
  });

  test('opens dark and edge to edge, and keeps no signing secret', () => {
    expect(read(`${RES}/values/colors.xml`)).toContain(`"page">${COLORS.dark.page}<`);
    expect(read('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
    expect(gradle + read('android/gradle.properties')).not.toMatch(/Password ['"]|PASSWORD=|signingConfigs\.debug/);
  });
});

describe('iOS', () => {
  const info = plist.parse(read('ios/Nightjar/Info.plist'));
  const { objects } = xcode.project('ios/Nightjar.xcodeproj/project.pbxproj').parseSync().hash.project;
  const [resourcesPhase] = Object.values(objects.PBXResourcesBuildPhase);
  const bundled = resourcesPhase.files.map(
    file => `ios/${objects.PBXFileReference[objects.PBXBuildFile[file.value].fileRef].path.replaceAll('"', '')}`,
  );
  const delegate = read('ios/Nightjar/AppDelegate.swift');

  test('has the id, the version and the time-sensitive entitlement in Debug and Release', () => {
    const targets = Object.values(objects.XCBuildConfiguration).filter(
      ({ buildSettings }) => buildSettings?.INFOPLIST_FILE,
    );
    expect(targets.map(target => target.name)).toEqual(['Debug', 'Release']);
    for (const { buildSettings } of targets) {
      expect(buildSettings).toMatchObject({ PRODUCT_BUNDLE_IDENTIFIER: `"${ID}"`, MARKETING_VERSION: version });
      expect(plist.parse(read(`ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`))).toEqual({
        'com.apple.developer.usernotifications.time-sensitive': true,
      });
    }
  });

  test('bundles files that exist: every font it lists, the licences and the privacy manifest', () => {
    const fromPod = readdirSync('node_modules/@react-native-vector-icons/material-design-icons/fonts');
    const fonts = Object.values(FONTS).map(font => `${font}.ttf`);
    expect(bundled.filter(file => !existsSync(file))).toEqual([]);
    expect(info.UIAppFonts).toEqual([...fonts, ...fromPod]);
    expect(bundled.map(file => basename(file))).toEqual(
      expect.arrayContaining([...fonts, 'licenses', 'PrivacyInfo.xcprivacy']),
    );
  });

  test('has an icon with no alpha', () => {
    const set = 'ios/Nightjar/Images.xcassets/AppIcon.appiconset';
    const icons = JSON.parse(read(`${set}/Contents.json`)).images.map(image => png(`${set}/${image.filename}`));
    expect(icons).toEqual([{ width: 1024, height: 1024, alpha: false }]);
  });

  test('has the scene delegate that it names', () => {
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(delegate).toContain(
      `class ${scene.UISceneDelegateClassName.split('.')[1]}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  test('keeps the database out of backups, collects nothing and asks for no data', () => {
    expect(delegate).toMatch(new RegExp(`"${constantIn('sqlite.ts', 'FOLDER')}"[^}]+isExcludedFromBackup = true`));
    expect(plist.parse(read('ios/Nightjar/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
    expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual([]);
  });
});
