import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { IconName } from '@/theme/icons';

export function FullScreenButton({ isFullScreen, onPress }) {
  const { t } = useTranslation();

  return (
    <IconButton
      aria-keyshortcuts="F"
      color="text"
      icon={isFullScreen ? IconName.fullscreenExit : IconName.fullscreen}
      label={isFullScreen ? t('site:fullScreen.exit') : t('site:fullScreen.enter')}
      size={28}
      onPress={onPress}
    />
  );
}
