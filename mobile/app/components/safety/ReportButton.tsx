import type { Person } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { t } from '../../../locales';
import { namesOf } from '../../../utils/names';
import type { AppNavigation, RootParams } from '../../navigation/types';
import { RoundButton } from '../RoundButton';

/** The flag beside a person. Its sheet also offers Block. */
export function ReportButton(report: RootParams['Report']): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  return (
    <RoundButton
      icon='flag-o'
      color='quiet'
      label={t('safety.report.title', { name: namesOf(report.people) })}
      onPress={() => navigation.navigate('Report', report)}
    />
  );
}

interface ReportSparkButtonProps {
  person: Person;
  sparkId: string;
}

export function ReportSparkButton({
  person,
  sparkId,
}: ReportSparkButtonProps): ReactElement {
  return (
    <ReportButton people={[person]} contextType='message' contextId={sparkId} />
  );
}
