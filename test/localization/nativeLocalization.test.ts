import { readFileSync } from 'node:fs';
import { languages } from '../../src/domain/locale';

const languageCodes = [...new Set(languages.map(language => language.split('-')[0]))];

describe('the Android project', () => {
  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');

  test('declares each language in its localeConfig', () => {
    const [, resource] = /android:localeConfig="@(.+?)"/.exec(manifest);
    const localeConfig = readFileSync(`android/app/src/main/res/${resource}.xml`, 'utf8');
    expect(localeConfig.match(/(?<=<locale android:name=")[^"]+/g)).toEqual(languageCodes);
  });

  test('keeps its activity when the language changes', () => {
    const [, configChanges] = /android:configChanges="(.+?)"/.exec(manifest);
    expect(configChanges.split('|')).toEqual(expect.arrayContaining(['locale', 'layoutDirection']));
  });
});

describe('the iOS project', () => {
  const project = readFileSync('ios/Triplicate.xcodeproj/project.pbxproj', 'utf8');
  const infoPlist = readFileSync('ios/Triplicate/Info.plist', 'utf8');
  const parseEntries = (text: string, pattern: RegExp) =>
    Object.fromEntries([...text.matchAll(pattern)].map(([, key, value]) => [key, value]));
  const usageDescriptions = parseEntries(
    infoPlist,
    /(\w+UsageDescription)<\/key>\s*<string>(.+)</g,
  );
  const readStrings = (code: string) =>
    parseEntries(
      readFileSync(`ios/Triplicate/${code}.lproj/InfoPlist.strings`, 'utf8'),
      /^"(\w+)" = "([^"]+)";$/gm,
    );

  test('declares each language in CFBundleLocalizations', () => {
    const [, array] = /CFBundleLocalizations<\/key>\s*<array>(.*?)<\/array>/s.exec(infoPlist);
    expect(array.match(/(?<=<string>)[^<]+/g)).toEqual(languageCodes);
  });

  test.each(languageCodes)('bundles %s.lproj/InfoPlist.strings', code => {
    expect(project).toContain('/* InfoPlist.strings in Resources */,');
    expect(project).toContain(`path = Triplicate/${code}.lproj/InfoPlist.strings;`);
    expect(/isa = PBXVariantGroup;.*?\);/s.exec(project)[0]).toContain(`/* ${code} */,`);
    expect(/knownRegions = .*?\);/s.exec(project)[0]).toContain(`\t${code},`);
  });

  test("repeats Info.plist's usage descriptions in English", () => {
    expect(readStrings('en')).toEqual(usageDescriptions);
  });

  test.each(['es', 'fr'])('translates each usage description to %s', code => {
    const translatedKeys = Object.entries(readStrings(code))
      .filter(([key, text]) => text !== usageDescriptions[key])
      .map(([key]) => key);
    expect(translatedKeys).toEqual(Object.keys(usageDescriptions));
  });
});
