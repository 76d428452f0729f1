import { render } from '@testing-library/react-native';

import { IconName } from '@/theme/icons';

import { SvgIconSet } from './SvgIconSet';

it("has a path for each of the app's icons", () => {
  const getPath = (name) => render(<SvgIconSet name={name} />).toJSON().children[0].props.d;

  expect(Object.values(IconName).filter((name) => !getPath(name))).toEqual([]);
});
