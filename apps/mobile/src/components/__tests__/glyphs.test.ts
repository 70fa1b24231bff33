import library from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import { GLYPHS } from '../glyphs';

test("each icon has the installed font's code point", () => {
  expect(library).toMatchObject(GLYPHS);
});
