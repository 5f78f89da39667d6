const PHONE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-biometrics',
  'react-native-camera-kit',
  'react-native-config',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
  'react-native-tts',
  'react-native-view-shot',
];

const forbidImports = (name, from, to) => ({
  name,
  severity: 'error',
  from,
  to,
});

module.exports = {
  forbidden: [
    forbidImports(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }
    ),
    forbidImports(
      'no-unresolved-files',
      {},
      { couldNotResolve: true, path: '^\\.', pathNot: '\\?' }
    ),
    forbidImports(
      'hooks-below-components',
      { path: '^src/hooks/' },
      { path: '^src/(components/|App)' }
    ),
    forbidImports(
      'services-below-hooks',
      { path: '^src/services/' },
      { path: '^src/(components/|hooks/|App)' }
    ),
    forbidImports(
      'utils-and-types-below-services',
      { path: '^src/(utils|types)/' },
      { path: '^src/(components/|hooks/|services/|App)' }
    ),
    forbidImports(
      'services-without-react',
      { path: '^(src/(services|utils)|protocol|server)/' },
      { path: 'node_modules/(@types/)?(react|react-native|react-i18next)/' }
    ),
    forbidImports(
      'device-from-phone-entry-only',
      { pathNot: '^(index\\.js|src/device/|test/)' },
      { path: '^src/device/' }
    ),
    forbidImports(
      'phone-packages-in-device-only',
      { pathNot: '^(src/device|test)/' },
      { path: PHONE_ONLY_PACKAGES.map((name) => `node_modules/${name}/`) }
    ),
    forbidImports(
      'app-without-server',
      { path: '^src/' },
      { path: '^server/' }
    ),
    forbidImports(
      'server-without-app',
      { path: '^server/' },
      { path: '^src/' }
    ),
    forbidImports(
      'protocol-is-standalone',
      { path: '^protocol/' },
      { path: '^(src|server)/' }
    ),
    forbidImports(
      'release-without-tooling',
      { pathNot: '^(dev|test|bench)/' },
      { path: '^(dev|test|bench)/' }
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'node', 'default'],
    },
  },
};
