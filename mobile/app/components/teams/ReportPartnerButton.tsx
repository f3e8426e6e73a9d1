import type { Person } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSparks } from '../../../hooks/useSparks';
import { t } from '../../../locales';
import type { AppNavigation } from '../../navigation/types';
import { RoundButton } from '../RoundButton';

export function ReportPartnerButton({
  partner,
}: {
  partner: Person;
}): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const spark = useSparks().data?.find(({ other }) => other.id === partner.id);

  function report(): void {
    // Their Spark is the report's context, and may be further down the list.
    if (!spark) return navigation.navigate('Sparks');
    navigation.navigate('Report', {
      people: [partner],
      contextType: 'message',
      contextId: spark.id,
    });
  }

  return (
    <RoundButton
      icon='flag-o'
      label={t('lounge.reportOrBlock')}
      onPress={report}
    />
  );
}
