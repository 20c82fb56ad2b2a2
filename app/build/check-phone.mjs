// What can be checked of the native projects without Xcode and the Android SDK. It reads the
// bundles, so `build:phone` runs first.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { lackingInHermes } from './hermes-gaps.mjs';

const { resolve } = createRequire(import.meta.url);
const appDir = join(import.meta.dirname, '..');
const read = (...parts) => readFileSync(join(...parts), 'utf8');
const node = (...args) => execFileSync(process.execPath, args, { cwd: appDir, encoding: 'utf8' });
const autolink = (...args) => JSON.parse(node(resolve('expo/bin/autolinking'), ...args, '--json'));
const found = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map(([, name]) => name))].sort();

function bundleOf(platform) {
  const { sources, sourcesContent } = JSON.parse(
    read(appDir, 'dist-phone', platform, 'main.js.map'),
  );
  return sources.map((path, index) => {
    const [folder, name] = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path) ?? [];
    return {
      path,
      name,
      folder: folder && join(appDir, '..', folder),
      code: sourcesContent[index] ?? '',
    };
  });
}

function linkedPackages(platform) {
  const community = Object.values(
    autolink('react-native-config', '--platform', platform).dependencies,
  );
  const expo = autolink('resolve', '--platform', platform === 'ios' ? 'apple' : platform).modules;
  return {
    community,
    names: [...community.map(({ name }) => name), ...expo.map(module => module.packageName)],
  };
}

const linked = { ios: linkedPackages('ios'), android: linkedPackages('android') };

for (const platform of ['ios', 'android']) {
  describe(platform, () => {
    const bundle = bundleOf(platform);
    const generated = mkdtempSync(join(tmpdir(), 'giveaway-codegen-'));
    after(() => rmSync(generated, { recursive: true }));

    test('every bundled package with native code is linked', () => {
      const native = bundle.filter(({ folder }) => folder && existsSync(join(folder, platform)));
      const names = [...new Set(native.map(({ name }) => name))];
      assert.ok(names.includes('react-native-keychain'));
      assert.deepEqual(
        names.filter(name => !linked[platform].names.includes(name)),
        [],
      );
    });

    test('codegen accepts the specification of every linked package', () => {
      const script = resolve('react-native/scripts/generate-codegen-artifacts.js');
      node(
        script,
        '--path',
        appDir,
        '--targetPlatform',
        platform,
        '--outputPath',
        generated,
        '--forceOutputPath',
      );
      const files = readdirSync(generated, { recursive: true }).join('\n');
      const missing = linked[platform].community
        .map(({ root }) => JSON.parse(read(root, 'package.json')).codegenConfig)
        .filter(config => config && !config.includesGeneratedCode && !files.includes(config.name));
      assert.deepEqual(missing, []);
    });

    test('the bundle uses nothing that Hermes lacks', () => {
      assert.deepEqual(bundle.flatMap(lackingInHermes), []);
    });

    test('no web twin is bundled', () => {
      const paths = bundle.map(({ path }) => path);
      assert.deepEqual(
        paths.filter(path => /^\/app\/.*\.web\.tsx?$|\/react-native-web\//.test(path)),
        [],
      );
    });
  });
}

test('iOS gives a reason for each permission in each language', () => {
  const reasonsIn = file => found(read(appDir, 'ios/Giveaway', file), /(NS\w+UsageDescription)/g);
  assert.ok(reasonsIn('Info.plist').length > 0);
  for (const language of ['en', 'de']) {
    assert.deepEqual(
      reasonsIn(`Supporting/${language}.lproj/InfoPlist.strings`),
      reasonsIn('Info.plist'),
    );
  }
});

test('Info.plist names the scene delegate and the background task as their libraries do', () => {
  const plist = read(appDir, 'ios/Giveaway/Info.plist');
  for (const [file, pattern] of [
    ['expo/ios/AppDelegates/ExpoAppSceneDelegate.swift', /@objc\((\w+)\)/],
    ['expo-background-task/ios/BackgroundTaskConstants.swift', /WorkerIdentifier = "(.+)"/],
  ]) {
    const [, name] = pattern.exec(read(appDir, '../node_modules', file));
    assert.ok(plist.includes(`<string>${name}</string>`), name);
  }
});

test('no library’s manifest adds a permission that ours neither lists nor removes', () => {
  const permissionsIn = file => found(read(file), /<uses-permission\s[^>]*?name="([^"]+)"/g);
  const decided = permissionsIn(join(appDir, 'android/app/src/main/AndroidManifest.xml'));
  const asked = linked.android.names
    .map(name => join(appDir, '../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(file => existsSync(file))
    .flatMap(permissionsIn);
  assert.ok(asked.length > 0);
  assert.deepEqual(
    asked.filter(permission => !decided.includes(permission)),
    [],
  );
});
