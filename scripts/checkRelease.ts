// Exports the iOS and Android bundles, and checks their contents, size and requested permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const EXAMPLE_API_BASE_URL = 'https://api.example.com';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 7_500_000;
const NON_RELEASE_SOURCE = /^\/?(dev|test|e2e|src\/__tests__)\//;

const EXPECTED_IOS_USAGE_KEYS = [
  // expo-dev-client adds this key, and removes it from release builds in an Xcode build phase.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'WRITE_EXTERNAL_STORAGE',
];

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

interface IntrospectedConfig {
  ios: { infoPlist: object; entitlements?: object };
  android: { permissions: string[] };
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundles(): void {
  execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    env: { ...process.env, API_BASE_URL: EXAMPLE_API_BASE_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));

  for (const platform of PLATFORMS) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    const byteCount = statSync(bundlePath).size;
    console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);

    assert.ok(
      sources.includes('/src/AppRoot.tsx'),
      'source paths are not relative to the repository',
    );
    assert.deepEqual(
      sources.filter((source) => NON_RELEASE_SOURCE.test(source)),
      [],
    );
    assert.ok(byteCount <= MAX_BUNDLE_BYTES, `${bundlePath} exceeds ${MAX_BUNDLE_BYTES} bytes`);
  }
}

function checkPermissions(): void {
  const output = execFileSync('expo', ['config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  });
  const { ios, android }: IntrospectedConfig = JSON.parse(output);
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const permissions = android.permissions.map((name) => name.replace('android.permission.', ''));

  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(ios.entitlements ?? {}, {});
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
}

checkPermissions();
checkBundles();
