/** The directories of src that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  types: [],
  helpers: ['types'],
  theme: ['types'],
  content: ['types', 'helpers'],
  services: ['types', 'helpers'],
  store: ['types', 'helpers'],
  components: ['types', 'helpers', 'theme'],
  providers: ['types', 'helpers', 'theme', 'store'],
  screens: ['types', 'helpers', 'theme', 'store', 'components', 'providers'],
  navigation: ['types', 'helpers', 'theme', 'store', 'components', 'providers', 'screens'],
};

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) =>
      forbidImport(
        `${directory}-layer`,
        { path: `^src/${directory}/` },
        { path: '^src/', pathNot: `^src/(${[directory, ...allowed].join('|')})/` },
      ),
    ),
    forbidImport('no-cycles', {}, { circular: true }),
    forbidImport(
      'screen-areas-are-private',
      { path: '^src/screens/([^/]+)/' },
      { path: '^src/screens/', pathNot: '^src/screens/$1/' },
    ),
    forbidImport(
      'helpers-are-pure',
      { path: '^src/helpers/' },
      { path: 'node_modules/(react|@react|redux|@reduxjs)' },
    ),
    forbidImport(
      'app-receives-its-dependencies',
      { path: '^src/App' },
      { path: '^src/(content|services)/' },
    ),
    forbidImport('services-are-native', { path: '^dev/' }, { path: '^src/services/' }),
    forbidImport(
      'no-tooling-in-release',
      { path: '^(src/|index\\.js)' },
      { path: '^(dev|test|e2e|scripts)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
