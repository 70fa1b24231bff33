import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import createIconSet from '@expo/vector-icons/createIconSet';

import { GLYPHS } from '../glyphs';

export const Glyph = createIconSet(GLYPHS, 'material-community', iconFont);
