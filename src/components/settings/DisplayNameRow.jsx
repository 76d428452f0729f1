import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { DisplayNameForm } from '@/components/settings/DisplayNameForm';
import { IconName } from '@/theme/icons';

/** Becomes its form when pressed. Unlike a sheet, that cannot be dismissed by a stray tap. */
export function DisplayNameRow({ displayName, isDisabled }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing) {
    return <DisplayNameForm displayName={displayName} onClose={() => setIsEditing(false)} />;
  }

  return (
    <ListRow
      icon={IconName.accountOutline}
      isDisabled={isDisabled}
      subtitle={displayName ?? t('account:settings.displayNameEmpty')}
      title={t('account:settings.displayName')}
      onPress={() => setIsEditing(true)}
    />
  );
}
