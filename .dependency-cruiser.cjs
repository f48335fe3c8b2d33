const APP = '^apps/mobile/src';
const DOMAIN = '^packages/domain/src';
const TEST_FILE = '\\.test\\.tsx?$';

const APP_LAYERS = ['app', 'shell', 'features', 'shared', 'store', 'services'];
const DOMAIN_LAYERS = `
  reports spreadsheets backup icalendar reminders upcoming observations vaccinations search costs
  weights pets records treatments lookups sync billing api charts tables formatting schemas media
  numbers calendar messages utilities
`.match(/\w+/g);

function forbidImport(name, fromPath, to) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: TEST_FILE }, to };
}

/** Each of `layers`, which are directories in `root`, may import only those after it. */
function forbidUpwardImports(root, layers) {
  return layers.slice(1).map((layer, index) =>
    forbidImport(`${layer}-imports-only-lower-layers`, `${root}/${layer}/`, {
      path: `${root}/(${layers.slice(0, index + 1).join('|')})/`,
    }),
  );
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    ...forbidUpwardImports(APP, APP_LAYERS),
    ...forbidUpwardImports(DOMAIN, DOMAIN_LAYERS),
    forbidImport('features-are-independent', `${APP}/features/(?!pet-detail/)([^/]+)/`, {
      path: `${APP}/features/`,
      pathNot: `${APP}/features/$1/`,
    }),
    forbidImport('ui-imports-nothing-of-the-project', `${APP}/ui/`, {
      path: '^(apps|packages)/',
      pathNot: [`${APP}/ui/`, 'node_modules'],
    }),
    forbidImport('store-has-no-ui', `${APP}/(store|services)/`, { path: `${APP}/ui/` }),
    forbidImport('platform-imports-only-services', `${APP}/platform/`, {
      path: `${APP}/(?!platform/|services/)`,
    }),
    forbidImport('only-entry-points-import-platform', `${APP}/(?!platform/)`, {
      path: `${APP}/platform/`,
    }),
    forbidImport('domain-imports-no-app', '^packages/', { path: '^apps/' }),
    forbidImport('apps-are-independent', '^apps/([^/]+)/', {
      path: '^apps/',
      pathNot: '^apps/$1/',
    }),
    forbidImport('production-imports-no-fake', '^(apps|packages)/', { path: '^(dev|test|bench)/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps/mobile|dev)/(dist|\\.expo|\\.data)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
