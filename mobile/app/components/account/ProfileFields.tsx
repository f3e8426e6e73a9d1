import { TEXT } from '@lvm/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useMe } from '../../../hooks/useMe';
import type { ProfileForm } from '../../../hooks/useProfileForm';
import { t } from '../../../locales';
import { asPerson } from '../../../utils/asPerson';
import { Avatar } from '../Avatar';
import { FormField } from '../FormField';
import { TextField } from '../TextField';

export function ProfileFields({
  form,
  submit,
}: Pick<ProfileForm, 'form' | 'submit'>): ReactElement {
  const me = useMe();
  const { control, setFocus } = form;
  const displayName = useWatch({ control, name: 'displayName' }).trim();
  return (
    <>
      <Avatar
        person={{ ...asPerson(me), displayName }}
        size={80}
        style={styles.avatar}
      />
      <FormField
        control={control}
        name='displayName'
        label={t('account.profile.name')}
        hint={t('account.profile.nameHint', TEXT.name)}
        autoComplete='given-name'
        autoCapitalize='words'
        enterKeyHint='next'
        onSubmitEditing={() => setFocus('gender')}
      />
      <TextField
        readOnly
        label={t('account.birth.title')}
        hint={t('account.profile.birthHint')}
        value={format(parseISO(me.birthDate), 'd MMMM yyyy')}
      />
      <FormField
        control={control}
        name='gender'
        label={t('account.profile.gender')}
        enterKeyHint='next'
        onSubmitEditing={() => setFocus('interest')}
      />
      <FormField
        control={control}
        name='interest'
        label={t('account.profile.interest')}
        hint={t('account.profile.interestHint')}
        enterKeyHint='done'
        onSubmitEditing={() => submit()}
      />
    </>
  );
}

const styles = StyleSheet.create({ avatar: { alignSelf: 'center' } });
