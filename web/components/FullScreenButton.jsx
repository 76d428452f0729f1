import { mdiFullscreen, mdiFullscreenExit } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

export function FullScreenButton({ isFullScreen, onPress }) {
  const { t } = useTranslation();

  return (
    <IconButton
      aria-keyshortcuts="F"
      color="text"
      icon={isFullScreen ? mdiFullscreenExit : mdiFullscreen}
      label={isFullScreen ? t('site:fullScreen.exit') : t('site:fullScreen.enter')}
      size={28}
      onPress={onPress}
    />
  );
}
