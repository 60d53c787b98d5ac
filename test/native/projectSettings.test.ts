import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { name as componentName, version as displayedVersion } from '../../app.json';
import { version } from '../../package.json';

/** Collapses whitespace, so that an expectation does not depend on the file's line breaks. */
const readProjectFile = (path: string) =>
  readFileSync(join(__dirname, '../..', path), 'utf8').replace(/\s+/g, ' ').replace(/> </g, '><');

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const gradleBuild = readProjectFile('android/app/build.gradle');
const infoPlist = readProjectFile('ios/Kinday/Info.plist');
const xcodeProject = readProjectFile('ios/Kinday.xcodeproj/project.pbxproj');

describe('no data leaves the phone', () => {
  test('an Android release has no network permission', () => {
    expect(readProjectFile('android/app/src/release/AndroidManifest.xml')).toContain(
      'android:name="android.permission.INTERNET" tools:node="remove"',
    );
  });

  test('Android backup is off', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  test.each(['cloud-backup', 'device-transfer'])('Android %s excludes all data', section => {
    const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    const [, exclusions] = rules.match(new RegExp(`<${section}>(.*)</${section}>`));
    const domains = [...exclusions.matchAll(/<exclude domain="(\w+)" path="\."/g)];
    expect(domains.map(([, domain]) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  test('iOS excludes storage from backup at launch', () => {
    const appDelegate = readProjectFile('ios/Kinday/AppDelegate.swift');
    expect(appDelegate).toContain('try excludeStorageFromBackup()');
    expect(appDelegate).toContain('isExcludedFromBackup = true');
  });

  test('the iOS privacy manifest declares no tracking and no collected data', () => {
    const privacyManifest = readProjectFile('ios/Kinday/PrivacyInfo.xcprivacy');
    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacyManifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });
});

describe('reminders', () => {
  test('Android may set exact alarms', () => {
    expect(manifest).toContain('android.permission.USE_EXACT_ALARM');
  });

  test('iOS may send time-sensitive notifications', () => {
    expect(xcodeProject).toContain('CODE_SIGN_ENTITLEMENTS = Kinday/Kinday.entitlements;');
    expect(readProjectFile('ios/Kinday/Kinday.entitlements')).toContain(
      '<key>com.apple.developer.usernotifications.time-sensitive</key><true/>',
    );
  });

  test('iOS may refresh in the background', () => {
    expect(infoPlist).toContain('<key>UIBackgroundModes</key><array><string>fetch</string>');
    expect(infoPlist).toContain('<string>com.transistorsoft.fetch</string>');
  });
});

describe('release', () => {
  test('only the debug build type uses the debug key', () => {
    expect(gradleBuild.match(/\w+ \{[^{}]*signingConfigs\.debug/g)).toEqual([
      'debug { signingConfig signingConfigs.debug',
    ]);
  });

  test('Settings shows the version in package.json', () => {
    expect(displayedVersion).toBe(version);
  });

  test('both projects have the version in package.json', () => {
    expect(gradleBuild).toContain(`versionName "${version}"`);
    expect(new Set(xcodeProject.match(/MARKETING_VERSION = [^;]+/g))).toEqual(
      new Set([`MARKETING_VERSION = ${version}`]),
    );
  });

  test.each([
    'android/app/src/main/java/app/kinday/MainActivity.kt',
    'ios/Kinday/SceneDelegate.swift',
  ])('%s mounts the component that app.json names', path => {
    expect(readProjectFile(path)).toContain(`"${componentName}"`);
  });
});
