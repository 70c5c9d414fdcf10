import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidProject } from '../../scripts/native/checkAndroidProject';
import { findImplicitPermissions } from '../../scripts/native/checkAutolinking';
import { findForbiddenModules } from '../../scripts/native/checkBundle';
import { checkIosProject } from '../../scripts/native/checkIosProject';
import { checkSyntax } from '../../scripts/native/checkSyntax';

const COPIED_PATHS = ['ios/Chiaro', 'ios/Chiaro.xcodeproj', 'android/app/src', 'src/assets/fonts'];

describe('in a modified copy of the projects', () => {
  let projectRoot;
  const writeFile = (path, text = '') => writeFileSync(join(projectRoot, path), text);
  const removeFile = path => rmSync(join(projectRoot, path));

  beforeEach(() => {
    projectRoot = mkdtempSync(join(tmpdir(), 'chiaro-test-'));
    for (const path of COPIED_PATHS) {
      cpSync(join(__dirname, '../..', path), join(projectRoot, path), { recursive: true });
    }
  });

  afterEach(() => rmSync(projectRoot, { recursive: true }));

  test('checkIosProject reports unregistered and deleted files', () => {
    writeFile('ios/Chiaro/Extra.swift');
    writeFile('src/assets/fonts/Extra.ttf');
    removeFile('ios/Chiaro/SceneDelegate.swift');
    removeFile('ios/Chiaro/Images.xcassets/AppIcon.appiconset/icon-180.png');
    expect(checkIosProject(projectRoot)).toEqual([
      'Extra.swift is missing from the Sources build phase',
      'SceneDelegate.swift is in the Sources build phase but does not exist',
      'Extra.ttf is missing from the Resources build phase',
      'Extra.ttf is missing from UIAppFonts',
      expect.stringContaining('icon-180.png is in the asset catalogue but does not exist'),
    ]);
  });

  test('checkAndroidProject reports misplaced sources, stale fonts and missing resources', () => {
    writeFile('android/app/src/main/Extra.kt', 'package app.chiaro\n');
    writeFile('src/assets/fonts/Inter-Bold.ttf', 'newer version');
    removeFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    expect(checkAndroidProject(projectRoot)).toEqual([
      'Extra.kt must be in java/app/chiaro',
      'assets/fonts/Inter-Bold.ttf must be a copy of src/assets/fonts/Inter-Bold.ttf',
      'AndroidManifest.xml references @xml/data_extraction_rules, which does not exist',
    ]);
  });

  test('checkSyntax reports the file and line of an error in either language', () => {
    writeFile('ios/Chiaro/Invalid.swift', 'import UIKit\nlet = = 1\n');
    writeFile('android/app/src/main/java/Invalid.kt', 'package app\nval count = ) 1\n');
    expect([...new Set(checkSyntax(projectRoot))]).toEqual([
      'ios/Chiaro/Invalid.swift:2 has a syntax error',
      'android/app/src/main/java/Invalid.kt:2 has a syntax error',
    ]);
  });
});

test('findImplicitPermissions returns the permissions that the app does not list', () => {
  const libraryManifest = `<uses-permission android:name="android.permission.WAKE_LOCK" />
    <uses-permission
      android:name="android.permission.RECORD_AUDIO" />`;
  const appManifest =
    '<uses-permission android:name="android.permission.WAKE_LOCK" tools:node="remove" />';
  expect(findImplicitPermissions(libraryManifest, appManifest)).toEqual([
    'android.permission.RECORD_AUDIO',
  ]);
});

test('findForbiddenModules returns tooling and development dependencies', () => {
  const expectedPaths = ['dev/main.tsx', 'test/support/fake.ts', 'node_modules/sql.js/dist/sql.js'];
  const allowedPaths = [
    'App.tsx',
    'node_modules/@babel/runtime/helpers/typeof.js',
    'node_modules/react-native/src/dev/menu.js',
  ];
  expect(
    findForbiddenModules([...allowedPaths, ...expectedPaths], ['@babel/runtime', 'sql.js']),
  ).toEqual(expectedPaths);
});
