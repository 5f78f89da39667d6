import vm from 'node:vm';
import { OUTPUT_DIRECTORY, readText } from './projectFiles';

type AnyFunction = (...parameters: unknown[]) => unknown;

export const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.android.bundle`;

/** Returns the bundle's modules in definition order, relative to the repository root. */
export function listBundledFiles(): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readText(`${BUNDLE_PATH}.map`));
  const files = sources.map((source) => source.replace(`${process.cwd()}/`, ''));
  // The polyfills come before the entry file and are not modules.
  return files.slice(files.indexOf('index.js'));
}

export interface BundleRuntime {
  /** The files whose module code has run so far. */
  evaluatedFiles: string[];
  /** Calls into JavaScript as the native side does. */
  callModule(moduleName: string, methodName: string, ...parameters: unknown[]): void;
}

/** Runs the release bundle on Node, with the globals that bridgeless React Native installs. */
export function startBundle(nativeGlobals: object): BundleRuntime {
  const pendingFiles = listBundledFiles();
  const evaluatedFiles: string[] = [];
  const callableModules = new Map<string, () => Record<string, AnyFunction>>();
  let defineModule: AnyFunction;

  const globals = {
    ...nativeGlobals,
    setTimeout,
    clearTimeout,
    RN$Bridgeless: true,
    RN$registerCallableModule: callableModules.set.bind(callableModules),
    // Metro assigns its `define` function to __d. The getter wraps each module's factory.
    set __d(define: AnyFunction) {
      defineModule = define;
    },
    get __d() {
      return (factory, ...definition) => {
        const file = String(pendingFiles.shift());
        const recordingFactory: AnyFunction = (...parameters) => {
          evaluatedFiles.push(file);
          return (factory as AnyFunction)(...parameters);
        };
        return defineModule(recordingFactory, ...definition);
      };
    },
  };
  vm.runInNewContext(readText(BUNDLE_PATH), globals, { filename: BUNDLE_PATH });

  return {
    evaluatedFiles,
    callModule(moduleName, methodName, ...parameters) {
      const callableModule = callableModules.get(moduleName)?.();
      if (!callableModule?.[methodName]) {
        throw new Error(`The bundle has no ${moduleName}.${methodName}`);
      }
      callableModule[methodName](...parameters);
    },
  };
}
