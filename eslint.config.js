import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const APP_FILES = ['mobile/**', 'dev/mobile/**'];
const SOURCE_FILES = ['{contract,server,mobile,door-reader,dev}/**/*.{ts,tsx}'];
const ENTRY_POINTS = [
  '**/main.ts',
  'mobile/index.ts',
  '**/app.config.ts',
  'dev/mobile/index.tsx',
  'dev/server/{startDevelopment,generateSchema}.ts',
];

export default defineConfig(
  globalIgnores(['**/.expo', '**/dist', 'mobile/{ios,android}', 'server/src/database/schema.ts']),
  {
    files: APP_FILES,
    extends: [expoConfig],
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/array-type': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // RTK Query types an absent argument as void.
      '@typescript-eslint/no-invalid-void-type': 'off',
      // Metro loads assets, and Jest factories load modules, with require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: SOURCE_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: ENTRY_POINTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only entry points read the environment.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Metro and Node load the whole index; import date-fns/<function>.' },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Metro does not tree-shake; import lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
);
