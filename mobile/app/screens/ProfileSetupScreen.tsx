import type { ReactElement } from 'react';
import { useProfileForm } from '../../hooks/useProfileForm';
import { t } from '../../locales';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionActions';
import { ProfileFields } from '../components/account/ProfileFields';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { RoundButton } from '../components/RoundButton';
import { Screen } from '../components/Screen';

export function ProfileSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { form, failure, busy, submit } = useProfileForm();
  return (
    <Screen
      scroll
      title={t('account.profile.setupTitle')}
      right={
        <RoundButton
          icon='sign-out'
          label={t('common.signOut')}
          onPress={() => dispatch(signOut())}
        />
      }
      footer={
        <>
          {failure && <Banner rounded tone='error' text={failure} />}
          <Button label={t('common.continue')} busy={busy} onPress={submit} />
        </>
      }
    >
      <AppText color='quiet' center>
        {t('account.profile.setupLead')}
      </AppText>
      <ProfileFields form={form} submit={submit} />
    </Screen>
  );
}
