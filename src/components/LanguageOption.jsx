import { makeStyles } from '@rneui/themed';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { IconName } from '@/theme/icons';
import { CONTROL_HEIGHT, Radius, Spacing } from '@/theme/layout';

export function LanguageOption({ language, isSelected, onPress }) {
  const styles = useStyles();

  return (
    <Card
      accessibilityLanguage={language.code}
      aria-checked={isSelected}
      role="radio"
      style={[styles.option, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Text lang={language.code} style={styles.name} variant="label">
        {language.name}
      </Text>
      {isSelected && <Icon color="primary" name={IconName.checkCircle} size={20} />}
    </Card>
  );
}

const useStyles = makeStyles((theme) => ({
  option: {
    alignItems: 'center',
    borderColor: theme.colors.surface,
    borderRadius: Radius.control,
    borderWidth: 2,
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: CONTROL_HEIGHT,
    padding: Spacing.md,
  },
  selected: { borderColor: theme.colors.primary },
  name: { flexShrink: 1 },
}));
