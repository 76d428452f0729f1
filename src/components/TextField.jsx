import { makeStyles, useTheme } from '@rneui/themed';
import { useId, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { DirectionView } from '@/i18n/DirectionView';
import { useLanguage } from '@/i18n/useLanguage';
import { CONTROL_HEIGHT, Radius, Spacing } from '@/theme/layout';
import { getFontStyle, getMaxFontScale } from '@/theme/typography';

/** `icon` leads the text and `action` (an IconButton) trails it. Other props, `ref` included, go to the TextInput. */
export function TextField({
  label,
  hint,
  error,
  icon,
  action,
  isLabelHidden,
  isLtr,
  style,
  inputStyle,
  onBlur,
  ...props
}) {
  const { theme } = useTheme();
  const language = useLanguage();
  const styles = useStyles();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  // A line height misaligns the text of a single-line input on iOS.
  const { lineHeight, ...fontStyle } = getFontStyle('body', language.usesSystemFont);
  const direction = isLtr ? 'ltr' : language.direction;
  const message = error || hint;

  useAnnouncement(error);

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <DirectionView direction={direction} style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {!!icon && (
          <View style={styles.icon}>
            <Icon color="textSecondary" name={icon} size={22} />
          </View>
        )}
        <TextInput
          accessibilityHint={message}
          aria-describedby={message ? messageId : undefined}
          aria-invalid={!!error}
          aria-label={label}
          cursorColor={theme.colors.primary}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          placeholderTextColor={theme.colors.textSecondary}
          style={[styles.input, fontStyle, { writingDirection: direction }, inputStyle]}
          onBlur={handleBlur}
          onFocus={() => setIsFocused(true)}
          {...props}
        />
        {action}
      </DirectionView>
      {!!message && (
        <Text
          color={error ? 'danger' : 'textSecondary'}
          id={messageId}
          role={error ? 'alert' : undefined}
          variant={error ? 'captionStrong' : 'caption'}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  field: { gap: 6 },
  box: {
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.controlBorder,
    borderRadius: Radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: Spacing.xs,
  },
  focused: {
    borderColor: theme.colors.primary,
    outlineColor: theme.colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: theme.colors.danger, outlineColor: theme.colors.danger },
  icon: { marginStart: 10 },
  input: {
    color: theme.colors.text,
    flex: 1,
    minHeight: CONTROL_HEIGHT - 2,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 10,
  },
}));
