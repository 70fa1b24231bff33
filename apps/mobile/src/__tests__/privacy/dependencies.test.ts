import { readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_FOLDER, nativeProjects, ROOT_FOLDER } from '@/test-utils/nativeProjects';
import { libraryFiles, linkedLibraries, sortedSet } from '@/test-utils/privacy/linkedLibraries';

import allowed from './allowedLibraries.json';

/** Analytics, crash reports, advertising, attribution, push, updates and purchases. */
const KIT =
  /analytics|telemetry|tracking|attribution|sentry|bugsnag|crashlytics|rollbar|datadog|newrelic|instabug|logrocket|firebase|datatransport|amplitude|mixpanel|posthog|segment[/.]|rudder|appsflyer|appcenter|admob|(^|[-/:])ads($|[-/:])|fbsdk|onesignal|braze|code-?push|hot-updater|purchases|billing|\biap\b|expo-(updates|notifications|insights|observe|app-metrics|eas-client)/i;

const text = (file: string) => readFileSync(file, 'utf8');
const captures = (source: string, pattern: RegExp) =>
  Array.from(source.matchAll(pattern), ([, name]) => name!);

/** Every `group:artifact` that a Gradle file names, except for tests and for the build itself. */
function gradleArtifacts(gradle: string) {
  const shipped = gradle.replace(
    /^\s*(\/\/|classpath|kapt|ksp|annotationProcessor|compileOnly|\w*[tT]est[A-Z]\w*\b).*$/gm,
    ''
  );
  return captures(shipped, /['"]([a-z][\w-]*[.-][\w.-]+:[a-z][\w.-]+)[:'"]/g);
}

function pods(podspec: string) {
  return captures(podspec, /^[^#\n]*\.dependency[ (]+['"]([^'"/]+)/gm);
}

/** An entry that ends in `*` allows every name that starts with it. */
function strangers(names: string[], allowList: string[]) {
  const allows = (name: string) => (entry: string) =>
    entry.endsWith('*') ? name.startsWith(entry.slice(0, -1)) : name === entry;
  return sortedSet(names).filter((name) => KIT.test(name) || !allowList.some(allows(name)));
}

const android = linkedLibraries('android');
const ios = linkedLibraries('ios');

test('the runtime dependencies are exactly those on the allow-list', () => {
  const { dependencies } = JSON.parse(text(path.join(APP_FOLDER, 'package.json')));
  expect(Object.keys(dependencies)).toEqual(allowed.packages);
  expect(JSON.parse(text(path.join(ROOT_FOLDER, 'package.json'))).dependencies).toBeUndefined();
});

test('no kit is among them or under them, however deep', () => {
  const { packages } = JSON.parse(text(path.join(ROOT_FOLDER, 'package-lock.json')));
  // An alias is listed under its own name, and says in `name` what it really is.
  const names = Object.keys(packages).map(
    (folder): string => packages[folder].name ?? folder.split('node_modules/').at(-1)
  );
  expect(names).toEqual(expect.arrayContaining(allowed.packages));
  expect(names.filter((name) => KIT.test(name))).toEqual([]);
});

test('no other package brings native code into the app', () => {
  const names = [...android, ...ios]
    .filter(({ folder }) => !folder.startsWith(path.join(APP_FOLDER, 'modules')))
    .map(({ name }) => name);
  expect(sortedSet(names).filter((name) => !allowed.packages.includes(name))).toEqual(
    allowed.alsoLinked
  );
});

test('Gradle fetches only allowed libraries', async () => {
  const { read } = await nativeProjects();
  const files = [
    read('android/app/build.gradle'),
    ...libraryFiles(android, /\.gradle(\.kts)?$/).map(text),
  ];
  const artifacts = files.flatMap(gradleArtifacts);
  expect(artifacts).toContain('androidx.biometric:biometric');
  expect(strangers(artifacts, allowed.gradle)).toEqual([]);
});

test('CocoaPods fetches only allowed libraries', async () => {
  const { read } = await nativeProjects();
  const names = libraryFiles(ios, /\.podspec$/).flatMap((file) => pods(text(file)));
  expect(names).toContain('SDWebImageWebPCoder');
  expect(strangers(names, allowed.pods)).toEqual([]);
  expect(read('ios/Podfile')).not.toMatch(/^\s*pod\b/m);
  expect(read('ios/Podfile.properties.json')).not.toContain('extraPods');
});

test.each([
  '@sentry/react-native',
  '@react-native-firebase/app',
  '@segment/analytics-react-native',
  'react-native-google-mobile-ads',
  'expo-updates',
  'expo-notifications',
  'expo-insights',
])('the check knows %s as a kit', (name) => {
  expect(strangers([name], [name])).toEqual([name]);
});

test('the check notices a kit in a library’s build files', () => {
  const gradle = `dependencies {
    implementation platform("com.google.firebase:firebase-bom:34.0.0")
    api 'com.example.unheard:of:1.0'
    testImplementation 'junit:junit:4.13'
  }`;
  expect(strangers(gradleArtifacts(gradle), allowed.gradle)).toEqual([
    'com.example.unheard:of',
    'com.google.firebase:firebase-bom',
  ]);
  expect(strangers(pods("  s.dependency 'Sentry/HybridSDK', '8.0'"), allowed.pods)).toEqual([
    'Sentry',
  ]);
});
