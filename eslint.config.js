const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];

/** For each source directory, the other source directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  'index.ts': ['functions'],
  app: ['functions'],
  hooks: ['app', 'functions'],
  components: ['app', 'hooks', 'store', 'services', 'functions'],
  store: ['app', 'hooks', 'components', 'functions'],
  services: ['app', 'hooks', 'components', 'store', 'functions'],
  functions: ['app', 'hooks', 'components', 'store', 'services'],
  constants: ['app', 'hooks', 'components', 'store', 'services', 'functions'],
  domain: [
    'app',
    'hooks',
    'components',
    'store',
    'services',
    'functions',
    'constants',
    'locales',
    'generated/content',
  ],
};

const restrictedZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, directories]) => ({
  target: `./${target}`,
  from: [...directories, ...TOOLING_DIRECTORIES].map((directory) => `./${directory}`),
}));

module.exports = defineConfig([
  globalIgnores(['generated', '**/dist', '**/.expo', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The index does not tree-shake. Import lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
    },
  },
]);
