const PURE = ['questions', 'tangram', 'game', 'progress', 'utils', 'config'];
const SUBSYSTEMS = ['network', 'storage', 'classroom'];

/** Relative imports of the named folders, from any depth. */
const reaching = folders =>
  folders.flatMap(folder =>
    ['.', '..', '../..', '../../..', '../../../..'].map(
      up => `${up}/${folder}`,
    ),
  );
const within = folders => folders.map(folder => `src/${folder}/**`);

const noStandIns = {
  group: reaching(['dev', 'test', 'scripts']),
  message: 'Stand-ins are handed in by the dev entry point.',
};
const noAdapters = {
  group: reaching(['native']),
  message: 'Only index.ts imports the phone adapters.',
};
const noScreens = {
  group: reaching(['components']),
  message: 'Imports run from components down, never up.',
};
const noReact = {
  group: [...reaching(['hooks']), 'react', 'react-*', '@react-*'],
  message: 'Rules and subsystems know nothing of React.',
};
const noSubsystems = {
  group: reaching([...SUBSYSTEMS, 'services']).filter(path =>
    path.startsWith('..'),
  ),
  message: 'Pure folders import only each other and types.',
};

const restrict = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns,
      paths: [
        {
          name: 'lucide-react-native',
          message: 'Import icons singly: the barrel adds 1.9 MB.',
        },
      ],
    },
  ],
});

const missingFromHermes = [
  {property: 'toSorted'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  ...[
    'Segmenter',
    'ListFormat',
    'RelativeTimeFormat',
    'DisplayNames',
    'Locale',
  ].map(property => ({object: 'Intl', property})),
].map(gap => ({...gap, message: 'Hermes lacks this.'}));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['out', 'android', 'ios'],
  rules: {'no-void': ['error', {allowAsStatement: true}]},
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['dev/**', 'scripts/**', 'test/**'],
      env: {browser: true, node: true},
    },
    {
      files: ['./index.ts', 'App.tsx', 'src/**'],
      rules: {
        ...restrict(noStandIns),
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-globals': [
          'error',
          'crypto',
          'structuredClone',
          'TextDecoder',
        ],
        'no-restricted-properties': ['error', ...missingFromHermes],
      },
    },
    {
      files: ['App.tsx', ...within(['components', 'services', 'i18n'])],
      rules: restrict(noStandIns, noAdapters),
    },
    {
      files: within(['hooks']),
      rules: restrict(noStandIns, noAdapters, noScreens),
    },
    {
      files: within(SUBSYSTEMS),
      rules: restrict(noStandIns, noAdapters, noScreens, noReact),
    },
    {
      files: within([...PURE, 'types']),
      rules: {
        ...restrict(noStandIns, noAdapters, noScreens, noReact, noSubsystems),
        'no-restricted-properties': [
          'error',
          ...missingFromHermes,
          {
            object: 'Math',
            property: 'random',
            message: 'Take it as an argument.',
          },
          {object: 'Date', property: 'now', message: 'Take it as an argument.'},
        ],
      },
    },
  ],
};
