import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions } from 'react-native';

import { HeroScreen } from '@/components/HeroScreen';
import { Logo } from '@/components/Logo';
import { TextField } from '@/components/TextField';

import { renderWithProviders } from '../../test/renderWithProviders';

function EmailField() {
  const [email, setEmail] = useState('');

  return <TextField label="E-mail" value={email} onChangeText={setEmail} />;
}

function setWindowSize(width, height) {
  act(() => Dimensions.set({ window: { fontScale: 1, height, scale: 1, width } }));
}

it('keeps typed text when the phone rotates', async () => {
  setWindowSize(390, 844);
  await renderWithProviders(
    <HeroScreen hero={<Logo />}>
      <EmailField />
    </HeroScreen>,
  );
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'therapist@exa');

  setWindowSize(844, 390);

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('therapist@exa');
});
