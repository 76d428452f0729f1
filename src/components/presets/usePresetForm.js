import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { createPresetSchema, toPresetFormValues } from '@/forms/presetSchema';
import { savePreset } from '@/store/presetsSlice';
import { showToast } from '@/toast/showToast';

const resolvePreset = (values, context, options) => zodResolver(createPresetSchema(values))(values, context, options);

/** `initialValues` is a stored preset to edit, or the settings of a new one. `onSaved` runs after the write. */
export function usePresetForm({ initialValues, onSaved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: toPresetFormValues(initialValues),
    mode: 'onChange',
    resolver: resolvePreset,
  });
  const { root: saveError, ...fieldErrors } = formState.errors;

  const submitForm = handleSubmit(async (fields) => {
    const { error } = await dispatch(savePreset({ ...fields, id: initialValues.id }));

    if (!error) {
      showToast(t('presets:editor.saved'));
      onSaved();
    } else if (error.code === 'duplicateLabel') {
      setError('label', { message: 'presets:errors.duplicateLabel' }, { shouldFocus: true });
    } else {
      setError('root', {
        message: error.code === 'unreadable' ? 'presets:errors.unreadable' : 'presets:errors.writeFailed',
      });
    }
  });

  return {
    control,
    hasFieldErrors: Object.keys(fieldErrors).length > 0,
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    saveErrorMessage: saveError && t(saveError.message),
    submitForm,
  };
}
