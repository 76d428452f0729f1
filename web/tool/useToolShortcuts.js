import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';
import { useLanguage } from '@/i18n/useLanguage';
import { SETTING_RANGES } from '@/stimulation/settings';

import { useShortcuts } from '../hooks/useShortcuts';

export function useToolShortcuts(session, toggleFullScreen) {
  const { isRunInProgress } = useSessionSnapshot(session);
  // The speed slider is mirrored in a right-to-left layout.
  const rightStep = useLanguage().direction === 'rtl' ? -1 : 1;

  function stepSetting(name, step) {
    const { min, max } = SETTING_RANGES[name];
    const value = session.getSnapshot().settings[name] + step;

    if (value >= min && value <= max) {
      session.updateSettings({ [name]: value });
    }
  }

  useShortcuts(
    {
      space: () => session.start(),
      arrowleft: () => stepSetting('speed', -rightStep),
      arrowright: () => stepSetting('speed', rightStep),
      arrowdown: () => stepSetting('volume', -1),
      arrowup: () => stepSetting('volume', 1),
      f: toggleFullScreen,
    },
    { onSpaceInterrupt: isRunInProgress ? () => session.stop() : null },
  );
}
