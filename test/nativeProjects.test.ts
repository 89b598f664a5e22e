import { readdirSync, readFileSync } from 'node:fs';
import { version } from '../package.json';
import { fonts } from '../src/design/tokens';

const readCompactXml = path => readFileSync(path, 'utf8').replace(/>\s+</g, '><');

const infoPlist = readCompactXml('ios/Kalit/Info.plist');
const xcodeProject = readFileSync('ios/Kalit.xcodeproj/project.pbxproj', 'utf8');
const manifest = readCompactXml('android/app/src/main/AndroidManifest.xml');
const gradleScript = readFileSync('android/app/build.gradle', 'utf8');

describe('iOS', () => {
  it('has NSAllowsArbitraryLoads as its only transport security key', () => {
    expect(infoPlist).toContain(
      '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><true/></dict>',
    );
  });

  it('asks for local network access and nothing else', () => {
    expect(infoPlist.match(/\w+UsageDescription/g)).toEqual(['NSLocalNetworkUsageDescription']);
  });

  it('uses the scene life cycle', () => {
    expect(infoPlist).toContain(
      '<key>UISceneDelegateClassName</key><string>$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });

  it.each(readdirSync('ios/Kalit').filter(name => /\.(swift|mm?)$/.test(name)))(
    'compiles %s',
    fileName => {
      expect(xcodeProject).toContain(`/* ${fileName} in Sources */,`);
    },
  );

  it.each(Object.values(fonts))('bundles and registers the font %s', fontName => {
    expect(xcodeProject).toContain(`/* ${fontName}.ttf in Resources */,`);
    expect(infoPlist).toContain(`<string>${fontName}.ttf</string>`);
  });

  it('has the version of package.json', () => {
    expect(new Set(xcodeProject.match(/MARKETING_VERSION = .*;/g))).toEqual(
      new Set([`MARKETING_VERSION = ${version};`]),
    );
  });
});

describe('Android', () => {
  it('requests only the permissions in use', () => {
    expect(manifest.match(/(?<=android\.permission\.)\w+(?=" \/>)/g)).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'VIBRATE',
    ]);
  });

  it('disables backup', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('excludes its files from device transfer', () => {
    const rules = readCompactXml('android/app/src/main/res/xml/data_extraction_rules.xml');

    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(rules).toMatch(/<device-transfer>.*<exclude domain="file" path="\." \/>/);
  });

  it('leaves cleartext traffic to the placeholder that is false in release', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
  });

  it('does not sign the release with the debug key', () => {
    expect(gradleScript.slice(gradleScript.lastIndexOf('release {'))).not.toContain(
      'signingConfigs.debug',
    );
  });

  it('has the version of package.json', () => {
    expect(gradleScript).toContain(`versionName "${version}"`);
  });
});
