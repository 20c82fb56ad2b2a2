import { transformAsync } from '@babel/core';

const ANIMATION_PACKAGES =
  /node_modules\/react-native-(reanimated|reanimated-carousel|worklets|actions-sheet)\/.*\.js$/;

/** Reanimated learns what an animated style depends on from this Babel plugin, in browsers too. */
export function worklets() {
  return {
    name: 'worklets',
    transform: {
      filter: { id: ANIMATION_PACKAGES, code: /useAnimated|useDerivedValue/ },
      async handler(source, filename) {
        const { code } = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          plugins: [
            '@babel/plugin-syntax-jsx',
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code, map: null };
      },
    },
  };
}
