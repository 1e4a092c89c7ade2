const { readdirSync } = require('node:fs')

const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const simpleImportSort = require('eslint-plugin-simple-import-sort')

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx']

/** Each layer may import only from the layers after it. */
const LAYERS = [
  ['app'],
  ['src/features'],
  ['src/components/common'],
  ['src/remote'],
  ['src/components/ui', 'src/components/artwork', 'src/theme'],
  ['src/hub'],
  ['src/stores'],
  ['src/api', 'src/services'],
  ['src/playback', 'src/cry', 'src/lib'],
]

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  except: ['./generated/types.gen.ts'],
}))

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [`./${feature}`],
  message: 'Features do not import each other. Move shared code to a lower layer.',
}))

const productionZone = {
  target: ['index.ts', 'app', 'src', 'modules'],
  from: ['dev', 'test', 'e2e'],
  message: 'Production code does not import from dev/, test/ or e2e/.',
}

module.exports = defineConfig([
  globalIgnores(['server', 'ios', 'android', '**/dist', '**/.expo', 'src/api/generated']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message: "Import from 'lucide-react-native/icons/<name>'.",
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, productionZone] },
      ],
    },
  },
])
