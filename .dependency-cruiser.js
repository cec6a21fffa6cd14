const ENTRY_POINTS = '^(server/src/(cli/)?main\\.ts|mobile/index\\.ts|door-reader/src/main\\.ts)$';
const WORKSPACES = '^(contract|server|mobile|door-reader|dev|test|bench)/';

export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'contract-imports-no-workspace',
      severity: 'error',
      from: { path: '^contract/' },
      to: { path: WORKSPACES, pathNot: '^contract/' },
    },
    {
      name: 'products-import-only-contract',
      severity: 'error',
      from: { path: '^(server|mobile|door-reader)/' },
      to: { path: WORKSPACES, pathNot: '^($1|contract)/' },
    },
    { name: 'dev-imports-no-test', severity: 'error', from: { path: '^dev/' }, to: { path: '^(test|bench)/' } },
    {
      name: 'only-entry-points-import-adapters',
      severity: 'error',
      from: { path: '^(server|mobile|door-reader)/', pathNot: [ENTRY_POINTS, '/adapters/'] },
      to: { path: '^(server|mobile|door-reader)/src/adapters/' },
    },
    {
      name: 'app-features-are-independent',
      severity: 'error',
      from: { path: '^mobile/src/features/([^/]+)/' },
      to: { path: '^mobile/src/features/', pathNot: '^mobile/src/features/$1/' },
    },
    {
      name: 'only-routes-import-app-features',
      severity: 'error',
      from: { path: '^mobile/src/(api|components|hooks|store|ui|ports)/' },
      to: { path: '^mobile/src/features/' },
    },
    {
      name: 'design-system-knows-no-domain',
      severity: 'error',
      from: { path: '^mobile/src/ui/' },
      to: { path: '^(contract/|mobile/src/(api|components|hooks|store)/)' },
    },
    {
      name: 'shared-fakes-are-portable',
      severity: 'error',
      from: { path: '^dev/fake[^/]+\\.ts$' },
      to: { dependencyTypes: ['core'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)\\.expo/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
