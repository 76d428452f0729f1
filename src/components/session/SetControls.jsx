import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountSetting } from '@/components/session/CountSetting';
import { AUTO_SET_PASS_COUNT, SETTING_RANGES } from '@/stimulation/settings';
import { IconName } from '@/theme/icons';

/** Auto Set, and while that is off, the pass limit. */
export function SetControls({ settings, isRunInProgress, onChange }) {
  const { t } = useTranslation();
  const [lastPassLimit, setLastPassLimit] = useState(AUTO_SET_PASS_COUNT);

  const togglePassLimit = (isEnabled) => {
    setLastPassLimit(settings.passLimit ?? lastPassLimit);
    onChange({ passLimit: isEnabled ? lastPassLimit : null });
  };

  return (
    <>
      <CountSetting
        count={{
          ...SETTING_RANGES.autoSetCount,
          label: t('session:controls.autoSetCount'),
          description: t('session:controls.autoSetDescription'),
          icon: IconName.repeat,
          value: settings.autoSetCount,
          formatCount: (count) => t('session:setCount', { count }),
          onChange: (autoSetCount) => onChange({ autoSetCount }),
        }}
        isEnabled={settings.autoSetEnabled}
        isRunInProgress={isRunInProgress}
        label={t('session:controls.autoSet')}
        onToggle={(autoSetEnabled) => onChange({ autoSetEnabled })}
      />
      {!settings.autoSetEnabled && (
        <CountSetting
          count={{
            ...SETTING_RANGES.passLimit,
            label: t('session:controls.passLimitCount'),
            description: t('session:controls.passLimitDescription'),
            icon: IconName.swapHorizontal,
            value: settings.passLimit,
            formatCount: (count) => t('session:passCount', { count }),
            onChange: (passLimit) => onChange({ passLimit }),
          }}
          isEnabled={settings.passLimit !== null}
          isRunInProgress={isRunInProgress}
          label={t('session:controls.passLimit')}
          onToggle={togglePassLimit}
        />
      )}
    </>
  );
}
