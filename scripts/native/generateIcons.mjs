import fs from 'node:fs';

import { renderPng, renderSvg, renderVectorDrawable } from './logo.mjs';
import { resolvePath } from './repository.mjs';

const ASSET_CATALOG = 'ios/Evenside/Images.xcassets';
const ICON = { sizePx: 1024, viewportSize: 176, background: '#0F5C63' };

const contentsByPath = {
  [`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`]: renderPng(ICON),
  [`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon-Dark.png`]: renderPng({ ...ICON, background: '#0D1719' }),
  [`${ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo.svg`]: renderSvg({ sizePx: 200, viewportSize: 200 }),
  // The logo is 58 dp wide, inside the 66 dp circle that no launcher's mask clips.
  'android/app/src/main/res/drawable/ic_launcher_foreground.xml': renderVectorDrawable({
    sizeDp: 108,
    viewportSize: 260,
  }),
  'android/app/src/main/ic_launcher-playstore.png': renderPng({ ...ICON, sizePx: 512 }),
};

for (const [filePath, contents] of Object.entries(contentsByPath)) {
  fs.writeFileSync(resolvePath(filePath), contents);
}
