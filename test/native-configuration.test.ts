import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'pet-records-prebuild-'));

/** Whitespace between tags is removed. */
function readGeneratedFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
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

  it('explains the camera and the photo library, and asks for nothing else', () => {
    expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(readInfoPlist()).toContain('Take photos of your pets');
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
