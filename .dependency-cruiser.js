/** The pure directories of src/utils, and the others that each may import directly. */
const PURE_IMPORTS = {
  units: [],
  geometry: ['units'],
  job: ['geometry', 'units', 'api/generated'],
  takeoff: ['job', 'geometry', 'units', 'api/generated'],
  drawing: ['takeoff', 'job', 'geometry', 'units', 'api/generated'],
  budget: ['takeoff', 'job', 'units', 'api/generated'],
  export: ['budget', 'drawing', 'takeoff', 'job', 'geometry', 'units', 'api/generated'],
};

/** Libraries that reach a device service. Only adapters in src/utils/platform import them. */
const NATIVE_SERVICE_PACKAGES = [
  '@bugsnag/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-google-signin/google-signin',
  'react-native-config',
  'react-native-fs',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-nitro-sound',
  'react-native-share',
  'react-native-view-shot',
];

const pureLayerRules = Object.entries(PURE_IMPORTS).map(([directory, allowedDirectories]) => ({
  name: `${directory}-imports-lower-layers`,
  from: { path: `^src/utils/${directory}/` },
  to: {
    path: '^src/',
    pathNot: `^src/utils/(${[directory, ...allowedDirectories].join('|')}|i18n)/`,
  },
}));

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
  {
    name: 'app-imports-only-src',
    from: { path: '^(src/|index\\.js)' },
    to: { path: '^(dev|server|benchmarks|__tests__)/' },
  },
  {
    name: 'app-imports-only-runtime-dependencies',
    from: { path: '^src/' },
    to: {
      dependencyTypes: ['core', 'npm-dev', 'npm-no-pkg'],
      pathNot: '^node_modules/@types/',
    },
  },
  {
    name: 'server-imports-only-its-src',
    from: { path: '^server/src/' },
    to: { path: '^(src|dev|server/dev|server/__tests__)/' },
  },
  {
    name: 'state-imports-no-components',
    from: { path: '^src/state/' },
    to: { path: '^src/components/' },
  },
  {
    name: 'utils-import-only-utils',
    from: { path: '^src/utils/' },
    to: { path: '^src/(components|state)/' },
  },
  {
    name: 'ui-takes-only-props',
    from: { path: '^src/components/(ui|drawing)/' },
    to: {
      path: '^(src/state|src/components/(screens|shared|navigation)|node_modules/react-redux)/',
    },
  },
  ...pureLayerRules,
  {
    name: 'pure-utils-import-only-i18n-types',
    from: { path: `^src/utils/(${Object.keys(PURE_IMPORTS).join('|')})/` },
    to: {
      path: '^src/utils/i18n/',
      pathNot: '/calendarDate\\.ts$',
      dependencyTypesNot: ['type-only'],
    },
  },
  {
    name: 'pure-utils-import-no-react',
    from: { path: `^src/utils/(${Object.keys(PURE_IMPORTS).join('|')})/` },
    to: { path: '^node_modules/(@types/)?@?react' },
  },
  {
    name: 'only-adapters-import-native-services',
    from: { path: '^src/', pathNot: '^src/utils/platform/' },
    to: { path: `^node_modules/(${NATIVE_SERVICE_PACKAGES.join('|')})/` },
  },
  {
    name: 'only-entry-points-import-adapters',
    from: { path: '^src/', pathNot: '^src/utils/platform/' },
    to: { path: '^src/utils/platform/', pathNot: '/(services|base64)\\.ts$' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
