import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StateScreen } from '@/components/online/StateScreen';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { getApiErrorMessage } from '@/errors/getApiErrorMessage';
import { ROUTES } from '@/navigation/routes';
import { IconName } from '@/theme/icons';

/** The request that opens a session: in flight, or failed with `error`. */
export function OpeningState({ error, isReturning, onRetry, onReturn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!error) {
    const progressText = isReturning ? t('online:opening.returning') : t('online:opening.creating');

    return (
      <StateScreen announcement={progressText}>
        <Spinner aria-hidden />
        <Text isCentered color="textSecondary">
          {progressText}
        </Text>
      </StateScreen>
    );
  }

  const recoveries = {
    session_already_open: {
      message: t('online:opening.alreadyOpen'),
      title: t('online:opening.returnToSession'),
      onPress: onReturn,
    },
    entitlement_required: {
      message: t('online:opening.entitlementRequired'),
      title: t('online:opening.seePlans'),
      onPress: () => navigation.replace(ROUTES.PAYWALL),
    },
    session_ended: { title: t('online:closed.backToHome'), onPress: () => navigation.goBack() },
  };
  const { message = getApiErrorMessage(t, error), ...buttonProps } = recoveries[error.errorCode] ?? {
    title: t('common:retry'),
    onPress: onRetry,
  };

  return (
    <StateScreen announcement={message}>
      <EmptyState icon={IconName.accessPointOff} message={message} title={t('online:opening.failed')}>
        <Button {...buttonProps} />
      </EmptyState>
    </StateScreen>
  );
}
