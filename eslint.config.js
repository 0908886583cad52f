const reactNativeConfig = require('@react-native/eslint-config/flat');

const UI_LAYERS = ['screens', 'navigation', 'components'];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', 'es-toolkit'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import by path: Metro does not remove unused exports.',
}));

function restrictImports(files, directories, packages = []) {
  const patterns = [
    {
      regex: `^\\.[./]*/(src/)?(${['dev', 'server', ...directories].join('|')})(/|$)`,
      message: 'Imports point one way: screens, hooks and store, services, database, domain.',
    },
  ];
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns, paths: [...BARREL_IMPORTS, ...packages] }],
    },
  };
}

const NON_TEXT_ELEMENT = ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/])';
const REACT_PACKAGES = ['react', 'react-native'];
const ABOVE_SERVICES = ['native', ...UI_LAYERS, 'hooks', 'store'];

module.exports = [
  { ignores: ['server/', 'android/', 'ios/', 'build/', 'dev/dist/', '**/*.generated.ts'] },
  ...reactNativeConfig,
  {
    files: ['App.tsx', '{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...['JSXText[value=/\\S|^ +$/]', 'JSXExpressionContainer > Literal'].map(text => ({
          selector: `${NON_TEXT_ELEMENT} > ${text}`,
          message: 'React Native renders a string only inside a Text. Wrap it in AppText.',
        })),
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**'], ['native']),
  restrictImports(['src/native/**'], [...UI_LAYERS, 'hooks', 'store']),
  restrictImports(['src/{screens,components}/**'], ['native', 'database']),
  restrictImports(['src/{hooks,store}/**'], ['native', ...UI_LAYERS]),
  restrictImports(['src/services/**'], ABOVE_SERVICES, REACT_PACKAGES),
  restrictImports(['src/database/**'], [...ABOVE_SERVICES, 'services'], REACT_PACKAGES),
  restrictImports(
    ['src/domain/**'],
    [...ABOVE_SERVICES, 'services', 'database', 'types'],
    REACT_PACKAGES,
  ),
];
