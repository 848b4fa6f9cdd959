// Runs the worklets Babel plugin, on only those files that hold worklets.
import { createRequire } from 'node:module';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const OWN_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
const ANIMATED_LIBRARY =
  /\/node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom)\/.*\.js$/;
const WORKLET_SIGN =
  /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|use\w+Gesture|with(Timing|Spring|Decay|Repeat)|(run|schedule)OnUI\w*)[(<]|\bGesture\.\w+\(/;

const babelPlugin = createRequire(import.meta.url).resolve(
  'react-native-worklets/plugin'
);

export const workletsPlugin = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: [OWN_SOURCE, ANIMATED_LIBRARY], code: WORKLET_SIGN },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        // A browser runs worklets as plain functions, so their source text is dead weight.
        plugins: [
          [babelPlugin, { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
});
