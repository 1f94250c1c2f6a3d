/** @jest-environment node */
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {PNG} from 'pngjs';
import {parse as parsePlist} from 'simple-plist';
import xcode from 'xcode';

import app from '../../app.json';
import packageJson from '../../package.json';

const fromRoot = (...parts) => path.resolve(__dirname, '../..', ...parts);
const read = (...parts) => fs.readFileSync(fromRoot(...parts), 'utf8');

const filesUnder = (folder, pattern) =>
  fs
    .readdirSync(fromRoot(folder), {recursive: true})
    .filter((file) => pattern.test(file))
    .map((file) => fromRoot(folder, file))
    .sort();

const fonts = filesUnder('assets/fonts', /\.ttf$/);

describe('autolinking', () => {
  const nativeDependencies = Object.keys(packageJson.dependencies).filter(
    (name) => fs.existsSync(fromRoot('node_modules', name, 'android')),
  );
  let config;

  beforeAll(() => {
    const cli = fromRoot('node_modules/react-native/cli.js');
    config = JSON.parse(
      execFileSync(process.execPath, [cli, 'config'], {cwd: fromRoot()}),
    );
  });

  it('finds both projects', () => {
    expect(config.project).toMatchObject({
      android: {packageName: 'app.threepeg', mainActivity: '.MainActivity'},
      ios: {sourceDir: fromRoot('ios')},
    });
  });

  it.each(nativeDependencies)('links %s on both platforms', (name) => {
    expect(config.dependencies[name].platforms).toMatchObject({
      android: {packageInstance: expect.stringMatching(/^new \w+\(/)},
      ios: {podspecPath: expect.stringMatching(/\.podspec$/)},
    });
  });

  it.each([
    'react-native-skia-android/libs/arm64-v8a/libskia.a',
    'react-native-skia-apple-ios/libs/libskia.xcframework',
  ])('has %s without a further download', (binary) => {
    expect(fs.existsSync(fromRoot('node_modules', binary))).toBe(true);
  });
});

describe('the iOS project', () => {
  const {objects, rootObject} = xcode
    .project(fromRoot('ios/Threepeg.xcodeproj/project.pbxproj'))
    .parseSync().hash.project;
  const info = parsePlist(read('ios/Threepeg/Info.plist'));

  // The parser keeps quotes, and lists each object's comment beside it.
  const pathOf = (object) => (object.path ?? '').replaceAll('"', '');
  const allOf = (section) => Object.values(section).filter(({isa}) => isa);

  const locate = (id, folder) => {
    const group = objects.PBXGroup[id];
    const own = path.join(
      folder,
      pathOf(group ?? objects.PBXFileReference[id]),
    );
    return group
      ? group.children.flatMap(({value}) => locate(value, own))
      : [[id, own]];
  };
  const locations = new Map(
    locate(objects.PBXProject[rootObject].mainGroup, fromRoot('ios')),
  );
  const filesOf = (phases) =>
    allOf(phases)
      .flatMap(({files}) => files)
      .map(({value}) => locations.get(objects.PBXBuildFile[value].fileRef))
      .sort();

  it('compiles every source file and no missing one', () => {
    expect(filesOf(objects.PBXSourcesBuildPhase)).toEqual(
      filesUnder('ios/Threepeg', /\.(swift|mm?)$/),
    );
  });

  it('bundles the fonts, their licence, the images and the privacy manifest', () => {
    expect(filesOf(objects.PBXResourcesBuildPhase)).toEqual([
      ...filesUnder('assets/fonts', /\.(ttf|txt)$/),
      ...filesUnder('ios/Threepeg', /\.(xcassets|xcprivacy)$/),
    ]);
    expect(info.UIAppFonts).toEqual(fonts.map((font) => path.basename(font)));
  });

  it('targets the same iOS version as its pods', () => {
    const [, version] = read('ios/Podfile').match(/^platform :ios, '(.+)'/m);
    const targets = allOf(objects.XCBuildConfiguration).map(({buildSettings}) =>
      String(buildSettings.IPHONEOS_DEPLOYMENT_TARGET),
    );
    expect(new Set(targets)).toEqual(new Set([version]));
  });

  it('starts the component that app.json names', () => {
    expect(read('ios/Threepeg/AppDelegate.swift')).toContain(
      `withModuleName: "${app.name}"`,
    );
  });

  // No compiler checks this: a mismatch only leaves the method undefined in JavaScript.
  it('exports exactly the selectors that Swift implements', () => {
    const exported = read('ios/Threepeg/NativeModules.m')
      .match(/(?<=RCT_EXTERN_METHOD\().+?(?=\)$)/gms)
      .map((method) => method.replace(/\(.+?\)\w+|\s/g, ''));
    const implemented = filesUnder('ios/Threepeg', /\.swift$/).flatMap(
      (file) => read(file).match(/(?<=@objc\()[\w:]+(?=\)\s+func)/g) ?? [],
    );
    expect(exported.sort()).toEqual(implemented.sort());
  });

  it('has the opaque icon that the App Store demands', () => {
    const [icon] = filesUnder('ios/Threepeg', /AppIcon\.png$/);
    const {width, height, alpha} = PNG.sync.read(fs.readFileSync(icon));
    expect([width, height, alpha]).toEqual([1024, 1024, false]);
  });

  it('asks for Photos alone', () => {
    expect(
      Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ).toEqual([
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('declares that it neither tracks nor collects', () => {
    expect(
      parsePlist(read('ios/Threepeg/PrivacyInfo.xcprivacy')),
    ).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('keeps the database in the folder that is left out of backups', () => {
    expect(info.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
  });
});

describe('the Android project', () => {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (tag) => tag === 'uses-permission',
  });
  const manifestOf = (folder) => fromRoot(folder, 'AndroidManifest.xml');
  const parse = (file) => parser.parse(read(file), true).manifest;
  const permissionsIn = (file) => parse(file)['uses-permission'] ?? [];
  const main = manifestOf('android/app/src/main');
  const release = manifestOf('android/app/src/release');

  it('starts the component that app.json names', () => {
    expect(
      read('android/app/src/main/java/app/threepeg/MainActivity.kt'),
    ).toContain(`getMainComponentName(): String = "${app.name}"`);
  });

  it('strips from a release the network and every permission that a library adds', () => {
    const libraries = Object.keys(packageJson.dependencies)
      .map((name) => manifestOf(`node_modules/${name}/android/src/main`))
      .filter((file) => fs.existsSync(file));
    const requested = [main, release, ...libraries]
      .flatMap(permissionsIn)
      .map(({name}) => name);
    const removed = permissionsIn(release)
      .filter(({node}) => node === 'remove')
      .map(({name}) => name);

    expect(removed).toContain('android.permission.INTERNET');
    expect(requested.filter((name) => !removed.includes(name))).toEqual([]);
  });

  it('lets a debug build reach Metro', () => {
    expect(permissionsIn(manifestOf('android/app/src/debug'))).toEqual([
      {name: 'android.permission.INTERNET'},
    ]);
  });

  it('stays out of cloud backups', () => {
    expect(parse(main).application.allowBackup).toBe('false');
  });

  it('never signs a release with the debug key', () => {
    expect(read('android/app/build.gradle')).not.toContain(
      'signingConfigs.debug',
    );
  });
});
