// Jest replaces font assets with stubs, so the typefaces are read from their files.
jest.mock('@/components/surface/drawing/loadTypefaces', () => ({
  async loadTypefaces() {
    const { readFileSync } = require('node:fs');
    const { Skia } = require('@shopify/react-native-skia');
    const readTypeface = (path) =>
      Skia.Typeface.MakeFreeTypeFaceFromData(
        Skia.Data.fromBytes(new Uint8Array(readFileSync(`${__dirname}/../../node_modules/${path}`)))
      );
    const readInter = (weight) =>
      readTypeface(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
    return {
      light: readInter('300Light'),
      medium: readInter('500Medium'),
      semibold: readInter('600SemiBold'),
      bold: readInter('700Bold'),
      extrabold: readInter('800ExtraBold'),
      mono: readTypeface(
        '@expo-google-fonts/jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf'
      ),
      icons: readTypeface(
        '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
      ),
    };
  },
}));
