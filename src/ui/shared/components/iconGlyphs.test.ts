import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { ICON_GLYPHS } from './iconGlyphs';

it("matches the bundled font's code points", () => {
  expect(glyphMap).toMatchObject(ICON_GLYPHS);
});
