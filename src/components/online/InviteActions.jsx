import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { Notice } from '@/components/Notice';
import { getInvitationText } from '@/components/online/invitation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAdapters } from '@/services/AdaptersContext';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

const COPIED_DURATION_MS = 2500;
const BUTTON_MIN_WIDTH = 140;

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
      <Grid minColumnWidth={BUTTON_MIN_WIDTH} style={styles.row}>
        <Button isCompact icon={IconName.shareVariant} title={t('online:invite.share')} onPress={shareInvitation} />
        <Button
          isCompact
          icon={isCopied ? IconName.check : IconName.contentCopy}
          title={isCopied ? t('online:invite.copied') : t('online:invite.copy')}
          variant="outline"
          onPress={copyInvitation}
        />
      </Grid>
      {outcome === 'shareFailed' && <Notice message={t('online:invite.shareFailed')} variant="danger" />}
      {outcome === 'copyFailed' && <Notice message={t('online:invite.copyFailed')} variant="danger" />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: Spacing.xs },
});
