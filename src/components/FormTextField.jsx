import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/TextField';

/** Binds a TextField to react-hook-form. Schema messages are translation keys, interpolated with `errorValues`. */
export function FormTextField({ control, name, errorValues, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      ref={field.ref}
      error={fieldState.error && t(fieldState.error.message, errorValues)}
      value={field.value}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
      {...props}
    />
  );
}
