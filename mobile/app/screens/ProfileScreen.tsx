import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useToast } from '../../hooks/useToast';
import { t } from '../../locales';
import { ProfileFields } from '../components/account/ProfileFields';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/types';

export function ProfileScreen({
  navigation,
}: ScreenProps<'Profile'>): ReactElement {
  const toast = useToast();
  const { form, failure, unsaved, saved, busy, submit } = useProfileForm();
  const [leaving, setLeaving] = useState<NavigationAction>();

  useLeaveGuard(unsaved, setLeaving);

  useEffect(() => {
    if (!saved) return;
    toast.show(t('account.profile.saved'));
    navigation.goBack();
  }, [saved, toast, navigation]);

  return (
    <Screen
      scroll
      title={t('account.profile.title')}
      footer={
        <>
          {failure && <Banner rounded tone='error' text={failure} />}
          <Button label={t('common.save')} busy={busy} onPress={submit} />
        </>
      }
    >
      <ProfileFields form={form} submit={submit} />
      {leaving && (
        <ConfirmDialog
          visible
          destructive
          title={t('account.profile.discardTitle')}
          confirmLabel={t('account.profile.discard')}
          cancelLabel={t('account.profile.keep')}
          onConfirm={() => navigation.dispatch(leaving)}
          onCancel={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}
