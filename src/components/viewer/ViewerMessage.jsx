import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestErrorNotice } from '@/components/account/RequestErrorNotice';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Spacing } from '@/theme/layout';

export function ViewerMessage({ message, isDisconnected, rejoin, onExit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, titleKey, textKey, rejoinKey } = message;

  useAnnouncement(t(titleKey));

  return (
    <View role="alert" style={styles.message}>
      <EmptyState icon={icon} message={textKey && t(textKey)} title={t(titleKey)}>
        {isDisconnected && (
          <>
            {rejoin.error && <RequestErrorNotice error={rejoin.error} />}
            <View style={styles.actions}>
              <Button style={styles.action} title={t('common:close')} variant="outline" onPress={onExit} />
              {rejoinKey && (
                <Button
                  isLoading={rejoin.isJoining}
                  style={styles.action}
                  title={t(rejoinKey)}
                  onPress={rejoin.start}
                />
              )}
            </View>
          </>
        )}
      </EmptyState>
    </View>
  );
}

const useStyles = makeStyles({
  message: { flexGrow: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: Spacing.md,
    justifyContent: 'center',
    marginTop: Spacing.sm,
  },
  action: { flexGrow: 1, maxWidth: '100%', minWidth: 120 },
});
