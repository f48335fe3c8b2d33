import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadCatalog } from '@pet-records/domain/messages/catalogs';
import { LANGUAGES } from '@pet-records/domain/messages/languages';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'pet-records-prebuild-'));

/** Whitespace between tags is removed. */
function readGeneratedFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
}

beforeAll(() => {
  for (const name of ['app.json', 'app.config.cjs', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(ROOT_DIRECTORY, 'apps/mobile', name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execSync('npx expo prebuild --no-install', {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');

  it('declares exact alarms and only the permissions that the app needs', () => {
    const declarations = [
      ...readManifest().matchAll(/<uses-permission [^>]*permission\.(\w+)"[^>]*>/g),
    ];
    const listNames = (isRemoved) =>
      declarations
        .filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved)
        .map(([, name]) => name);
    expect(listNames(false)).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(listNames(true)).toEqual(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  });

  it('offers each language in the system settings', () => {
    expect(readManifest()).toContain('android:localeConfig="@xml/locales_config"');
    expect(readGeneratedFile('android/app/src/main/res/xml/locales_config.xml')).toContain(
      LANGUAGES.map((language) => `<locale android:name="${language}"/>`).join(''),
    );
  });

  it('raises the AsyncStorage size limit', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=1024$/m,
    );
  });

  it('backs up the records, moves photos only between devices, and never the token', () => {
    expect(readManifest()).toContain('android:allowBackup="true"');
    expect(readManifest()).toContain('android:fullBackupContent="@xml/backup_rules"');
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const database = '<include domain="database" path="." />';
    expect(readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toContain(
      `<cloud-backup>${database}</cloud-backup><device-transfer>${database}<include domain="file" path="." /></device-transfer>`,
    );
    expect(readGeneratedFile('android/app/src/main/res/xml/backup_rules.xml')).toContain(
      `<full-backup-content>${database}<include domain="file" path="." requireFlags="deviceToDeviceTransfer" /></full-backup-content>`,
    );
  });

  it.each([
    'drawable-xxhdpi/notification_icon.png',
    'drawable-xxhdpi/splashscreen_logo.png',
    'mipmap-xxhdpi/ic_launcher_foreground.webp',
  ])('generates %s', (resourcePath) => {
    expect(existsSync(path.join(projectDirectory, 'android/app/src/main/res', resourcePath))).toBe(
      true,
    );
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readGeneratedFile('ios/PetRecordManager/Info.plist');

  function readLocalizedStrings(language) {
    const filePath = `ios/PetRecordManager/Supporting/${language}.lproj/InfoPlist.strings`;
    if (!existsSync(path.join(projectDirectory, filePath))) return undefined;
    const lines = [...readGeneratedFile(filePath).matchAll(/^(\w+) = (".*");$/gm)];
    return Object.fromEntries(lines.map(([, key, text]) => [key, JSON.parse(text)]));
  }

  it('explains the camera and the photo library, and asks for nothing else', () => {
    expect(
      readInfoPlist()
        .match(/NS\w+UsageDescription/g)
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(readInfoPlist()).toContain('Take photos of your pets');
  });

  it.each(LANGUAGES)(
    'declares %s, with the usage descriptions of its catalog',
    async (language) => {
      expect(
        /CFBundleLocalizations<\/key><array>(.*?)<\/array>/.exec(readInfoPlist())[1],
      ).toContain(`<string>${language}</string>`);
      const { usageDescription } = (await loadCatalog(language)).messages.reminders;
      expect(readLocalizedStrings(language)).toEqual(usageDescription);
    },
  );

  it('may send time-sensitive notifications', () => {
    expect(readGeneratedFile('ios/PetRecordManager/PetRecordManager.entitlements')).toContain(
      '<key>com.apple.developer.usernotifications.time-sensitive</key><true/>',
    );
  });

  it('adopts the scene life cycle, which Xcode 27 requires', () => {
    expect(readInfoPlist()).toContain('<key>UIApplicationSceneManifest</key>');
  });

  it('includes AsyncStorage in device backups', () => {
    expect(readInfoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
  });

  it('allows the background top-up', () => {
    expect(readInfoPlist()).toContain('<string>processing</string>');
    expect(readInfoPlist()).toContain('<key>BGTaskSchedulerPermittedIdentifiers</key>');
  });

  it('has no remote push', () => {
    expect(readGeneratedFile('ios/PetRecordManager/PetRecordManager.entitlements')).not.toContain(
      'aps-environment',
    );
    expect(readInfoPlist()).not.toContain('remote-notification');
  });
});
