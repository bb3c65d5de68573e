import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile');
const PLATFORMS = ['android', 'ios'] as const;

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  // expo-image-picker needs it for the camera before Android 10.
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** expo-dev-client adds this key, and removes it from a release build. */
const DEVELOPMENT_IOS_PERMISSION = 'NSLocalNetworkUsageDescription';
const EXPECTED_FONTS = [
  'JetBrainsMono_500Medium',
  'JetBrainsMono_700Bold',
  'Manrope_500Medium',
  'Manrope_700Bold',
  'Manrope_800ExtraBold',
  'MaterialCommunityIcons',
];
const FORBIDDEN_MODULE_PATTERNS = [
  /^\/(dev|e2e|bench|apps\/(api|web)|apps\/mobile\/test)\//,
  /\.test\.tsx?$/,
  /\/node_modules\/(react-native-web|maplibre-gl|express|@testing-library)\//,
];

interface IntrospectedConfig {
  locales: Record<'pt-BR' | 'en', { ios: Record<string, string> }>;
  _internal: {
    modResults: {
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
      ios: { infoPlist: Record<string, string> & { UIBackgroundModes: string[] } };
    };
  };
}

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function runExpo(expoArguments: string[]): string {
  return execFileSync('npx', ['expo', ...expoArguments], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readJson<Value>(...pathSegments: string[]): Value {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

function checkPermissions(): void {
  const config: IntrospectedConfig = JSON.parse(
    runExpo(['config', '--type', 'introspect', '--json']),
  );
  const { android, ios } = config._internal.modResults;

  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']?.replace('android.permission.', ''));
  assert.deepEqual(androidPermissions.toSorted(), EXPECTED_ANDROID_PERMISSIONS);

  const iosPermissions = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_IOS_PERMISSION,
  );
  assert.deepEqual(iosPermissions.toSorted(), EXPECTED_IOS_PERMISSIONS);
  for (const key of iosPermissions) {
    assert.equal(ios.infoPlist[key], config.locales['pt-BR'].ios[key]);
    assert.ok(config.locales.en.ios[key], `locales.en.ios lacks ${key}`);
  }
  assert.ok(
    ios.infoPlist.UIBackgroundModes.includes('location'),
    'UIBackgroundModes lacks location',
  );
  console.log(
    `Permissions: ${androidPermissions.length} on Android, ${iosPermissions.length} on iOS`,
  );
}

function exportBundles(outputDirectory: string): void {
  // The Hermes compiler has no binary for Linux on Arm.
  const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps', '--dump-assetmap'],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]);
}

function checkModules(outputDirectory: string): void {
  const { fileMetadata } = readJson<ExportMetadata>(outputDirectory, 'metadata.json');
  for (const platform of PLATFORMS) {
    const bundleFile = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundleFile}.map`);
    // The patterns assume paths that start at the repository's root.
    assert.ok(sources.includes('/apps/mobile/index.ts'), `${bundleFile}.map lacks the entry point`);
    const forbiddenModules = sources.filter((source) =>
      FORBIDDEN_MODULE_PATTERNS.some((pattern) => pattern.test(source)),
    );
    assert.deepEqual(forbiddenModules, []);
    const sizeMb = (statSync(bundleFile).size / 1e6).toFixed(1);
    console.log(`Bundle for ${platform}: ${sources.length} modules, ${sizeMb} MB`);
  }
}

function checkFonts(outputDirectory: string): void {
  const assets = readJson<Record<string, { name: string; type: string }>>(
    outputDirectory,
    'assetmap.json',
  );
  const fonts = Object.values(assets).filter(({ type }) => type === 'ttf' || type === 'otf');
  assert.deepEqual(fonts.map(({ name }) => name).toSorted(), EXPECTED_FONTS);
  console.log(`Fonts: ${fonts.length}`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pertinho-native-'));
try {
  checkPermissions();
  exportBundles(outputDirectory);
  checkModules(outputDirectory);
  checkFonts(outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
