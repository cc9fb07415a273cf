// Only Jest reads this file. Metro uses Expo's defaults.

// Jest loads every module again for each test file. These directories load an import on its first use.
const LAZY_IMPORT_PATTERNS = [
  /frontend.src.(components|hooks|navigation|screens)/,
  /node_modules.@react-navigation/,
  /node_modules.react-native-(gesture-handler|reanimated|screens|worklets|zoom-toolkit)/,
];

// Jest runs a worklet as a plain function, and the plugin is slow to compile Reanimated's own worklets.
const PRESET_OPTIONS = { worklets: false, reanimated: false };

module.exports = {
  presets: [['babel-preset-expo', PRESET_OPTIONS]],
  overrides: [
    {
      test: LAZY_IMPORT_PATTERNS,
      presets: [['babel-preset-expo', { ...PRESET_OPTIONS, lazyImports: () => true }]],
    },
  ],
};
