import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { IconName } from '@/theme/icons';

it('names only glyphs of the icon font', () => {
  expect(Object.values(IconName).filter((name) => !(name in glyphMap))).toEqual([]);
});
