import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import paymentApps from '../../assets/paymentApps.json';
import { colors } from '../../src/theme';
import {
  findCaptures,
  KOTLIN_DIRECTORY,
  listFiles,
  readText,
  SOURCE_DIRECTORY,
} from './projectFiles';

type Attributes = Partial<Record<string, string>>;

const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const COMPONENT_TAGS = ['application', 'activity', 'service', 'receiver'];
const MAIN_MANIFEST = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
const SMS_MANIFEST = `${SOURCE_DIRECTORY}/sms/AndroidManifest.xml`;

const xmlFiles = listFiles(SOURCE_DIRECTORY).filter((file) => file.endsWith('.xml'));
const kotlinSources = listFiles(KOTLIN_DIRECTORY).map(readText);

function listElements(file: string): { tag: string; attributes: Attributes }[] {
  const elements: ReturnType<typeof listElements> = [];
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    updateTag(tag, _path, attributes) {
      elements.push({ tag, attributes: { ...attributes } });
      return true;
    },
  }).parse(readText(file));
  return elements;
}

function listDeclaredNames(manifest: string, tags: readonly string[]): string[] {
  return listElements(manifest)
    .filter(({ tag, attributes }) => tags.includes(tag) && attributes['tools:node'] !== 'remove')
    .flatMap(({ attributes }) => attributes['android:name'] ?? []);
}

function listComponentClasses(source: string): string[] {
  const [packageName] = findCaptures(source, /^package (\S+)/gm);
  return findCaptures(source, /^class (\w+) :\s+\w*(?:Application|Activity|Service|Receiver)\(\)/gm)
    .map((className) => `${packageName}.${className}`);
}

function listDefinedResources(): string[] {
  return listFiles(RESOURCE_DIRECTORY).flatMap((file) => {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? listElements(file).map(({ tag, attributes }) => `${tag}/${attributes.name}`)
      : `${type}/${path.parse(file).name}`;
  });
}

function listReferencedResources(): string[] {
  const references = [
    ...xmlFiles.flatMap((file) => findCaptures(readText(file), /@(\w+\/[\w.]+)/g)),
    ...kotlinSources
      .flatMap((source) => findCaptures(source, /\bR\.(\w+\.\w+)/g))
      .map((reference) => reference.replace('.', '/')),
  ];
  return [...new Set(references)];
}

test.each(xmlFiles)('%s is well-formed', (file) => {
  expect(XMLValidator.validate(readText(file))).toBe(true);
});

test('the manifests declare exactly the components that the Kotlin defines', () => {
  const declaredClasses = [MAIN_MANIFEST, SMS_MANIFEST].flatMap((manifest) =>
    listDeclaredNames(manifest, COMPONENT_TAGS)
  );
  expect(declaredClasses).toContain('com.khanak.MainActivity');
  expect(declaredClasses.sort()).toEqual(kotlinSources.flatMap(listComponentClasses).sort());
});

test.each(listReferencedResources())('resource %s exists', (reference) => {
  expect(listDefinedResources()).toContain(reference);
});

test('every payment app is visible to the listener', () => {
  expect(listDeclaredNames(MAIN_MANIFEST, ['package']).sort()).toEqual(Object.keys(paymentApps).sort());
});

test('only the optional manifest requests SMS permissions', () => {
  const listSmsPermissions = (manifest: string) =>
    listDeclaredNames(manifest, ['uses-permission']).filter((name) => name.endsWith('_SMS'));
  expect(listSmsPermissions(MAIN_MANIFEST)).toEqual([]);
  expect(listSmsPermissions(SMS_MANIFEST)).toEqual(['android.permission.READ_SMS', 'android.permission.RECEIVE_SMS']);
});

test('the native colours match the theme', () => {
  expect(findCaptures(readText(`${RESOURCE_DIRECTORY}/values/colors.xml`), />(#\w+)</g)).toEqual([colors.page, colors.accent, colors.moneyIn]);
});
