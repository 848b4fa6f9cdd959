import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import words from './scripts/wordRules.js';

const TESTS = ['**/__tests__/**', 'test/**', 'packages/mobile/jest/**'];

const forbid = (regex, message) => ({ regex, message });

const standIns = forbid(
  '^(\\.\\./)+(dev|test|bench)/',
  'Nothing shipped imports dev, test or bench.'
);
const pathsIntoWorkspaces = forbid(
  '^(\\.\\./)+(shared|planner|region|server|mobile)/src/',
  'Import a workspace by its name.'
);
const anyWorkspace = forbid(
  '^@vanward/',
  'This package imports no other workspace.'
);
const allButScheduler = forbid(
  '^@vanward/(?!shared/schedule$)',
  'The planner imports only the scheduler.'
);
const theApp = forbid(
  '^@vanward/mobile',
  'The server does not import the app.'
);
const allButShared = forbid(
  '^@vanward/(?!shared)',
  'The app imports only shared.'
);
const database = forbid(
  '(/db/|^drizzle-orm|^pg$)',
  'Only services touch the database.'
);
const axios = forbid('^axios$', 'Only services use axios.');
const adapters = forbid(
  'device/(native|browser)',
  'An entry point hands the device in.'
);

const dispatcherCode = forbid(
  '/(dispatcher|store/board|components/(address|drag|exports|tasks))/',
  "A driver's or client's browser keeps no dispatcher code."
);

const restrictImports = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [standIns, pathsIntoWorkspaces, ...patterns] },
    ],
  },
});

/** From the lowest. Each of the app's folders takes at most types from those after it. */
const APP_LAYERS = [
  'helpers',
  'services',
  'store',
  'context',
  'hooks',
  'components',
  'screens',
];

const appLayer = (folder, index) =>
  restrictImports(
    `packages/mobile/src/${folder}/**/*.{ts,tsx}`,
    allButShared,
    adapters,
    ...(folder === 'services' ? [] : [axios]),
    {
      ...forbid(
        `^(\\.\\./)+(${APP_LAYERS.slice(index + 1).join('|')})/`,
        'Imports run down APP_LAYERS, never back up.'
      ),
      allowTypeImports: true,
    }
  );

const SERVICES = 'packages/server/src/services';

/** Lowest first: each imports only those before it. No service imports one that is not listed. */
const SERVICE_LAYERS = [
  'turns',
  'rows',
  'search',
  'mail',
  'webhooks',
  'addresses',
  'region',
  'roads',
  'routes',
  'visits',
  'learning',
  'tasks',
  'shops',
  'clients',
  'standingOrders',
  'files',
  'locations',
  'actions',
  'team',
  'accounts',
  'planning',
  'tracking',
  'messages',
  'analytics',
  'printing',
  'spreadsheets',
  'erasure',
  'live',
];

const serviceFolders = readdirSync(new URL(SERVICES, import.meta.url), {
  withFileTypes: true,
}).flatMap(entry => (entry.isDirectory() ? entry.name : []));

function serviceLayer(folder) {
  const place = SERVICE_LAYERS.indexOf(folder);
  const below = place < 0 ? SERVICE_LAYERS : SERVICE_LAYERS.slice(0, place);
  const others = serviceFolders.filter(name => !below.includes(name));
  return restrictImports(
    `${SERVICES}/${folder}/**/*.ts`,
    theApp,
    forbid(
      `^(\\.\\./)+(http|middleware|${others.join('|')})/`,
      'A service imports only those before it in SERVICE_LAYERS.'
    )
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '.data/',
    'packages/mobile/{android,ios}/',
    'playwright-report/',
    'test-results/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  prettier,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['packages/{shared,server,mobile}/{src,web}/**/*.{ts,tsx}'],
    // Whoever runs the server reads English.
    ignores: [...TESTS, 'packages/server/src/{commands,config,db}/**'],
    plugins: { words },
    rules: { 'words/untranslated': 'error', 'words/well-formed': 'error' },
  },
  {
    // React Native's tools load their configuration as CommonJS.
    files: ['packages/mobile/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  restrictImports('packages/{shared,region}/**/*.ts', anyWorkspace),
  restrictImports('packages/planner/**/*.ts', allButScheduler),
  restrictImports('packages/server/**/*.ts', theApp),
  restrictImports(
    'packages/server/src/db/**/*.ts',
    theApp,
    forbid('/services/', 'The database lies below the services.')
  ),
  restrictImports(
    `${SERVICES}/*.ts`,
    theApp,
    forbid('^\\./\\w+/', 'What all services share imports none of them.')
  ),
  serviceFolders.map(serviceLayer),
  {
    files: [`${SERVICES}/**/*.ts`],
    ignores: [...TESTS, `${SERVICES}/rows/*`],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name="update"][arguments.0.name=/^(tasks|routes|members|organisations)$/]',
          message: 'Write it in services/rows, which tells the drivers.',
        },
      ],
    },
  },
  restrictImports(
    'packages/server/src/{http,middleware}/**/*.ts',
    theApp,
    database
  ),
  restrictImports('packages/mobile/**/*.{js,ts,tsx}', allButShared, axios),
  restrictImports(
    'packages/mobile/src/**/*.{ts,tsx}',
    allButShared,
    axios,
    adapters
  ),
  restrictImports(
    'packages/mobile/src/screens/{driver,tracking}/**/*.{ts,tsx}',
    allButShared,
    axios,
    adapters,
    dispatcherCode
  ),
  APP_LAYERS.slice(0, -1).map(appLayer)
);
