import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { IconName } from '@/theme/icons';
import { getFontStyle } from '@/theme/typography';
import { parseJoinCode } from '@/utils/joinLink';

/** The username and password of `form`. A link pasted into either field goes to `onJoinCode` instead. */
export function CredentialFields({ form, onJoinCode, onSubmit, onUsernameChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { isSubmitted } = form.formState;

  function changeField(name, text) {
    const joinCode = parseJoinCode(text);

    if (joinCode) {
      onJoinCode(joinCode);
    } else {
      form.setValue(name, text, { shouldValidate: isSubmitted });
    }
  }

  function changeUsername(text) {
    changeField('username', text);
    onUsernameChange();
  }

  // The details last for one session, so a password manager should neither fill nor store them.
  const fieldProps = {
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
    control: form.control,
    inputStyle: styles.input,
    isLtr: true,
  };

  return (
    <>
      <FormTextField
        {...fieldProps}
        enterKeyHint="next"
        label={t('client:join.username')}
        name="username"
        submitBehavior="submit"
        onChangeText={changeUsername}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...fieldProps}
        action={
          <IconButton
            color="textSecondary"
            icon={isPasswordVisible ? IconName.eyeOffOutline : IconName.eyeOutline}
            label={isPasswordVisible ? t('client:join.hidePassword') : t('client:join.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
        enterKeyHint="go"
        label={t('client:join.password')}
        name="password"
        secureTextEntry={!isPasswordVisible}
        onChangeText={(text) => changeField('password', text)}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

const useStyles = makeStyles({
  input: { fontFamily: getFontStyle('label').fontFamily, letterSpacing: 1.5 },
});
