import { yupResolver } from '@hookform/resolvers/yup';
import type { CodeCheck } from '@lvm/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { birthDateSchema, toIsoDate, type DateParts } from '../utils/birthDate';
import { errorText } from '../utils/errors';
import { haptics } from '../utils/haptics';
import { useVerifyCode } from './useVerifyCode';

export interface BirthDateForm {
  form: UseFormReturn<DateParts>;
  problem?: string;
  codeExpired: boolean;
  busy: boolean;
  submit(): void;
}

export function useBirthDateForm(
  check: Omit<CodeCheck, 'timezone'>,
  typed: DateParts = { day: '', month: '', year: '' }
): BirthDateForm {
  const verify = useVerifyCode();
  const form = useForm({
    defaultValues: typed,
    resolver: yupResolver(birthDateSchema),
    // Half a date is always wrong, so it is judged only when submitted.
    reValidateMode: 'onSubmit',
  });
  const { errors, isSubmitting: busy } = form.formState;

  const submit = form.handleSubmit(async parts => {
    const error = await verify({ ...check, birthDate: toIsoDate(parts) });
    if (!error) return;
    haptics.error();
    form.setError('day', { type: error.code, message: errorText(error) });
  });

  return {
    form,
    problem: errors.day?.message,
    codeExpired: errors.day?.type === 'BAD_CODE',
    busy,
    submit: () => busy || submit(),
  };
}
