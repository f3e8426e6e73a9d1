import { yupResolver } from '@hookform/resolvers/yup';
import { cleanCode, CODE_LENGTH, type CodeRequest } from '@lvm/core';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { object, string } from 'yup';
import { t } from '../locales';
import { useRequestCodeMutation } from '../services/api/account';
import { errorText } from '../utils/errors';
import { haptics } from '../utils/haptics';
import { useToast } from './useToast';
import { useVerifyCode } from './useVerifyCode';

const schema = object({
  code: string()
    .defined()
    .transform(cleanCode)
    .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), t('account.code.malformed')),
});

export interface CodeForm {
  control: Control<{ code: string }>;
  /** Given by a server in local mode. */
  localCode?: string;
  busy: boolean;
  resending: boolean;
  fill(code: string): void;
  submit(): void;
  resend(): void;
}

export function useCodeForm(
  request: CodeRequest,
  firstLocalCode: string | undefined,
  onNewMember: (code: string) => void
): CodeForm {
  const toast = useToast();
  const verify = useVerifyCode();
  const [localCode, setLocalCode] = useState(firstLocalCode);
  const [requestCode, { isLoading: resending }] = useRequestCodeMutation();
  const form = useForm({
    defaultValues: { code: '' },
    resolver: yupResolver(schema),
  });
  const busy = form.formState.isSubmitting;

  const submit = form.handleSubmit(async ({ code }) => {
    const error = await verify({ ...request, code });
    if (error?.code === 'BIRTH_DATE_REQUIRED') return onNewMember(code);
    if (!error) return;
    haptics.error();
    form.setError('code', { message: errorText(error) });
  });

  const resend = async (): Promise<void> => {
    const { data, error } = await requestCode(request);
    if (!data) return toast.error(error);
    setLocalCode(data.localCode);
    form.reset();
    toast.show(t('account.code.resent'));
  };

  return {
    control: form.control,
    localCode,
    busy,
    resending,
    fill: code => form.setValue('code', code, { shouldValidate: true }),
    // A code works once, so a second Enter must not send it again.
    submit: () => busy || submit(),
    resend,
  };
}
