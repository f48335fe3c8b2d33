const APP = '^apps/mobile/src';
const TEST_FILE = '\\.test\\.tsx?$';

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'shell', 'features', 'shared', 'store', 'services'];

function forbidImport(name, fromPath, to) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: TEST_FILE }, to };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    ...LAYERS.slice(1).map((layer, index) =>
      forbidImport(`${layer}-imports-only-lower-layers`, `${APP}/${layer}/`, {
        path: `${APP}/(${LAYERS.slice(0, index + 1).join('|')})/`,
      }),
    ),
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
