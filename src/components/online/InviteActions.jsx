import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { getInvitationText } from '@/components/online/invitation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAdapters } from '@/services/AdaptersContext';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

const COPIED_DURATION_MS = 2500;

/** Share and Copy. Their result appears in place, because a sheet would hide a toast. */
export function InviteActions({ details }) {
  const { t } = useTranslation();
  const { clipboard, share } = useAdapters();
  const [outcome, setOutcome] = useState(null);

  const invitationText = getInvitationText(t, details);
  const isCopied = outcome === 'copied';

  useAnnouncement(isCopied && t('online:invite.copied'));

  useEffect(() => {
    if (isCopied) {
      const timer = setTimeout(() => setOutcome(null), COPIED_DURATION_MS);

      return () => clearTimeout(timer);
    }
  }, [isCopied]);

  const shareInvitation = async () => {
    try {
      await share.shareText(invitationText);
      setOutcome(null);
    } catch {
      setOutcome('shareFailed');
    }
  };

  const copyInvitation = async () => {
    try {
      await clipboard.setText(invitationText);
      setOutcome('copied');
    } catch {
      setOutcome('copyFailed');
    }
  };

  return (
    <>
      <View style={styles.row}>
        <Button
          isCompact
          icon={IconName.shareVariant}
          style={styles.button}
          title={t('online:invite.share')}
          onPress={shareInvitation}
        />
        <Button
          isCompact
          icon={isCopied ? IconName.check : IconName.contentCopy}
          style={styles.button}
          title={isCopied ? t('online:invite.copied') : t('online:invite.copy')}
          variant="outline"
          onPress={copyInvitation}
        />
      </View>
      {outcome === 'shareFailed' && <Notice message={t('online:invite.shareFailed')} variant="danger" />}
      {outcome === 'copyFailed' && <Notice message={t('online:invite.copyFailed')} variant="danger" />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md, marginVertical: Spacing.xs },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
