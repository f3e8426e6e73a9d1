import { yupResolver } from '@hookform/resolvers/yup';
import type { CodeRequest } from '@lvm/core';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { object, string, type StringSchema } from 'yup';
import { t } from '../locales';
import { useRequestCodeMutation } from '../services/api/account';
import { deviceCountry, type Country } from '../utils/countries';
import { errorText } from '../utils/errors';

export type ContactMethod = 'phone' | 'email';

export interface ContactForm {
  control: Control<Record<ContactMethod, string>>;
  method: ContactMethod;
  setMethod(method: ContactMethod): void;
  country: Country;
  setCountry(country: Country): void;
  busy: boolean;
  submit(): void;
}

export function useContactForm(
  onSent: (request: CodeRequest, localCode?: string) => void
): ContactForm {
  const [method, setMethod] = useState<ContactMethod>('phone');
  const [country, setCountry] = useState(deviceCountry);
  const [requestCode, { isLoading: busy }] = useRequestCodeMutation();
  const field = (name: ContactMethod): StringSchema<string> =>
    string()
      .defined()
      .trim()
      .min(name === method ? 1 : 0, t(`account.welcome.${name}Missing`));
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { phone: '', email: '' },
    resolver: yupResolver(
      object({ phone: field('phone'), email: field('email') })
    ),
  });

  const submit = handleSubmit(async values => {
    if (busy) return;
    const request = { contact: values[method], country: country.code };
    const { data, error } = await requestCode(request);
    if (data) onSent(request, data.localCode);
    else setError(method, { message: errorText(error) });
  });

  return { control, method, setMethod, country, setCountry, busy, submit };
}
