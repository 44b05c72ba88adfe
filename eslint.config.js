const reactNativeConfig = require('@react-native/eslint-config/flat');

const NATIVE_LIBRARIES = [
  '@bam.tech/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@rnmapbox/*',
  '@sayem314/*',
  'react-native-config',
  'react-native-device-info',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-video',
  'react-native-vision-camera',
  'react-native-webview',
];
const PHONE_ONLY = [...NATIVE_LIBRARIES, '**/native/adapters', '**/native/adapters/*'];
const USER_INTERFACE = ['**/screens/**', '**/navigation/**', '**/components/**', '**/hooks/**'];

/** Imports point one way: screens, then components and hooks, then store and services, then domain. */
function restrictImports(files, forbidden) {
  const patterns = [
    { group: ['**/dev/**', '**/test/**'], message: 'The app must not import development code.' },
    { group: forbidden, allowTypeImports: true, message: 'See docs/architecture.md.' },
  ];
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  { ignores: ['android', 'ios', 'build', 'server', 'test-results', '**/generated'] },
  ...reactNativeConfig,
  { rules: { 'react/react-in-jsx-scope': 'off' } },
  { files: ['**/*.mjs'], languageOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], PHONE_ONLY),
  restrictImports(['src/{components,hooks}/**/*.{ts,tsx}'], [...PHONE_ONLY, '**/screens/**']),
  restrictImports(['src/{api,store,services}/**/*.ts'], [...PHONE_ONLY, ...USER_INTERFACE]),
  restrictImports(
    ['src/domain/**/*.ts'],
    [
      ...PHONE_ONLY,
      ...USER_INTERFACE,
      'react',
      'react-native',
      '**/api/**',
      '**/store/**',
      '**/services/**',
    ],
  ),
  restrictImports(
    ['src/native/**/*.{ts,tsx}'],
    [...USER_INTERFACE, '**/store/**', '**/services/**'],
  ),
];
