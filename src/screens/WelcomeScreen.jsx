import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProfessionalUseNotice } from '@/components/account/ProfessionalUseNotice';
import { Button } from '@/components/Button';
import { HeroScreen } from '@/components/HeroScreen';
import { CodeForm } from '@/components/welcome/CodeForm';
import { EmailForm } from '@/components/welcome/EmailForm';
import { WelcomeHero } from '@/components/welcome/WelcomeHero';
import { ROUTES } from '@/navigation/routes';
import { Spacing } from '@/theme/layout';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeStep, setIsCodeStep] = useState(false);

  function openCodeStep(submittedEmail) {
    setEmail(submittedEmail);
    setIsCodeStep(true);
  }

  return (
    <HeroScreen contentStyle={styles.content} hero={<WelcomeHero isCodeStep={isCodeStep} />}>
      {isCodeStep ? (
        <CodeForm email={email} onChangeEmail={() => setIsCodeStep(false)} />
      ) : (
        <>
          <ProfessionalUseNotice />
          <EmailForm initialEmail={email} onCodeSent={openCodeStep} />
          <Button
            style={styles.clientButton}
            title={t('account:welcome.joinAsClient')}
            variant="outline"
            onPress={() => navigation.navigate(ROUTES.CLIENT)}
          />
        </>
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: Spacing.xl },
  clientButton: { marginTop: 'auto' },
});
