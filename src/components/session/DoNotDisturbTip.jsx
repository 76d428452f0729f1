import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { IconName } from '@/theme/icons';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';

const STORAGE_KEY = 'hasShownDoNotDisturbTip';

async function claimFirstDisplay() {
  const isFirstDisplay = (await AsyncStorage.getItem(STORAGE_KEY)) === null;

  await AsyncStorage.setItem(STORAGE_KEY, 'true');

  return isFirstDisplay;
}

/** Appears in the first in-person session on this device, and also if storage cannot tell. */
export function DoNotDisturbTip() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    claimFirstDisplay().then(setIsVisible, () => setIsVisible(true));
  }, []);

  if (!isVisible) {
    return null;
  }

  return (
    <View style={styles.tip}>
      <Notice icon={IconName.moonWaningCrescent} message={t('session:doNotDisturb.message')} style={styles.notice} />
      <IconButton
        icon={IconName.close}
        label={t('session:doNotDisturb.dismiss')}
        size={20}
        style={styles.dismissButton}
        onPress={() => setIsVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tip: { justifyContent: 'center' },
  notice: { paddingEnd: TOUCH_TARGET_SIZE },
  dismissButton: { alignSelf: 'flex-end', position: 'absolute' },
});
