import { yupResolver } from '@hookform/resolvers/yup';
import { TEXT } from '@lvm/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object, type InferType } from 'yup';
import { useChangeProfileMutation } from '../services/api/account';
import { errorText } from '../utils/errors';
import { haptics } from '../utils/haptics';
import { textSchema } from '../utils/textSchema';
import { useMe } from './useMe';

const schema = object({
  displayName: textSchema(TEXT.name),
  gender: textSchema(TEXT.gender),
  interest: textSchema(TEXT.interest),
});

export interface ProfileForm {
  form: UseFormReturn<InferType<typeof schema>>;
  /** Why the last save failed. */
  failure?: string;
  unsaved: boolean;
  saved: boolean;
  busy: boolean;
  submit(): void;
}

export function useProfileForm(): ProfileForm {
  const me = useMe();
  const [change, { error, isLoading: busy, isSuccess: saved }] =
    useChangeProfileMutation();
  const form = useForm({
    defaultValues: {
      displayName: me.displayName,
      gender: me.gender ?? '',
      interest: me.interest ?? '',
    },
    resolver: yupResolver(schema),
  });

  const submit = form.handleSubmit(
    async ({ displayName, gender, interest }) => {
      const { data } = await change({
        displayName,
        gender: gender || null,
        interest: interest || null,
      });
      haptics[data ? 'success' : 'error']();
    }
  );

  return {
    form,
    failure: error && errorText(error),
    unsaved: form.formState.isDirty && !saved,
    saved,
    busy,
    submit,
  };
}
