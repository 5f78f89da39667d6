import packageJson from '../../package.json';
import { findCaptures, KOTLIN_DIRECTORY, listFiles, OUTPUT_DIRECTORY, readText } from './projectFiles';

const MODULE_DIRECTORY = `${KOTLIN_DIRECTORY}/com/khanak/modules`;
const LIFECYCLE_METHODS = ['initialize', 'invalidate'];
const KOTLIN_TYPES: Partial<Record<string, string>> = { boolean: 'Boolean', double: 'Double', void: 'Unit' };

const moduleNames = listFiles('src/device/specs').flatMap((file) => findCaptures(file, /Native(\w+)\.ts$/g));
const generatedFiles = listFiles(`${OUTPUT_DIRECTORY}/codegen`);

function readGeneratedSpec(moduleName: string): string {
  const file = generatedFiles.find((candidate) => candidate.endsWith(`/Native${moduleName}Spec.java`));
  if (!file) {
    throw new Error(`Codegen produced no spec for moduleName=${moduleName}`);
  }
  return readText(file);
}

/** Returns the spec's abstract methods, in Kotlin notation. */
function listSpecSignatures(javaSource: string): string[] {
  const convertType = (type = '') => KOTLIN_TYPES[type] ?? type;
  return [...javaSource.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(([, returnType, name, parameterList = '']) => {
    const parameters = [...parameterList.matchAll(/(@Nullable )?(\w+) (\w+)/g)].map(
      ([, nullable, type, parameter]) => `${parameter}: ${convertType(type)}${nullable ? '?' : ''}`
    );
    return `${name}(${parameters.join(', ')}): ${convertType(returnType)}`;
  });
}

/** Relies on ktlint's indentation to tell the class's own methods from those of nested objects. */
function listOverrideSignatures(kotlinSource: string): string[] {
  return [...kotlinSource.matchAll(/^ {4}override fun (\w+)\(([^)]*)\)(?:: (\S+))?/gm)]
    .filter(([, name = '']) => !LIFECYCLE_METHODS.includes(name))
    .map(([, name, parameterList = '', returnType = 'Unit']) => {
      const parameters = findCaptures(parameterList, /(\w+: [\w?]+)/g);
      return `${name}(${parameters.join(', ')}): ${returnType}`;
    });
}

describe.each(moduleNames)('%sModule', (moduleName) => {
  const specName = `Native${moduleName}Spec`;
  const source = readText(`${MODULE_DIRECTORY}/${moduleName}Module.kt`);

  test('extends its generated spec', () => {
    const { javaPackageName } = packageJson.codegenConfig.android;
    expect(source).toContain(`import ${javaPackageName}.${specName}\n`);
    expect(source).toContain(`: ${specName}(context)`);
  });

  test('overrides exactly the methods of its spec', () => {
    const expected = listSpecSignatures(readGeneratedSpec(moduleName));
    expect(expected).not.toEqual([]);
    expect(listOverrideSignatures(source).sort()).toEqual(expected.sort());
  });

  test('emits exactly the events of its spec', () => {
    const pattern = /\b(emitOn\w+)\(/g;
    expect(findCaptures(source, pattern)).toEqual(findCaptures(readGeneratedSpec(moduleName), pattern));
  });

  test('is registered in KhanakPackage', () => {
    expect(readText(`${MODULE_DIRECTORY}/KhanakPackage.kt`)).toContain(`${specName}.NAME to ::${moduleName}Module,`);
  });
});
