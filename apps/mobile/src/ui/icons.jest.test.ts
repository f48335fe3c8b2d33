import { getIconPath } from './icon-path';
import * as icons from './icons';

it('converts every icon to path commands and numbers', () => {
  for (const icon of Object.values(icons)) {
    expect(getIconPath(icon)).toMatch(/^M[MLHVCSQTAZ\d .,-]+$/i);
  }
});
