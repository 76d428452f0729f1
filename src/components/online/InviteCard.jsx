import { makeStyles, useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card } from '@/components/Card';
import { Credential } from '@/components/online/Credential';
import { InviteActions } from '@/components/online/InviteActions';
import { ReplaceDetailsButton } from '@/components/online/ReplaceDetailsButton';
import { Text } from '@/components/Text';
import { Radius, Spacing } from '@/theme/layout';

const QR_CODE_SIZE = 116;

/** The join details as QR code, credentials and link. `details` and `replacement` come from `useJoinDetails`. */
export function InviteCard({ title, details, replacement }) {
  const { t } = useTranslation();
  const { theme } = useTheme();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {!!title && (
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      )}
      <View style={styles.wrappingRow}>
        <View style={[styles.wrappingRow, styles.column]}>
          <View accessible aria-label={t('online:invite.qrCode')} role="img" style={styles.qrCode}>
            <QRCode
              backgroundColor={theme.colors.qrBackground}
              color={theme.colors.qrForeground}
              size={QR_CODE_SIZE}
              value={details.joinUrl}
            />
          </View>
          <View style={styles.credentials}>
            <Credential label={t('online:invite.username')} testID="join-username" value={details.username} />
            <Credential label={t('online:invite.password')} testID="join-password" value={details.password} />
          </View>
        </View>
        <View style={[styles.column, styles.actions]}>
          <Text isLtr selectable color="textSecondary" testID="join-url" variant="caption">
            {details.joinUrl}
          </Text>
          <InviteActions key={details.joinUrl} details={details} />
          <ReplaceDetailsButton replacement={replacement} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles((theme) => ({
  card: { gap: Spacing.md },
  wrappingRow: {
    alignItems: 'center',
    columnGap: Spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: Spacing.md,
  },
  column: { flexBasis: 300, flexGrow: 1, maxWidth: '100%' },
  // Scanners need dark modules and a light margin in the dark theme too.
  qrCode: {
    backgroundColor: theme.colors.qrBackground,
    borderColor: theme.colors.divider,
    borderRadius: Radius.control,
    borderWidth: 1,
    padding: Spacing.md,
  },
  credentials: { flexBasis: 140, flexGrow: 1, gap: Spacing.md },
  actions: { gap: Spacing.sm },
}));
