import { REPORT_REASONS, TEXT, textLength } from '@lvm/core';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import type { ReportFields } from '../../../hooks/useReport';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { FormField } from '../FormField';
import { RadioRow } from '../RadioRow';

interface ReportFormProps {
  control: Control<ReportFields>;
}

export function ReportForm({ control }: ReportFormProps): ReactElement {
  const reason = useController({ control, name: 'reason' });
  const note = useWatch({ control, name: 'note' });
  const missing = reason.fieldState.error?.message;
  return (
    <>
      <AppText
        variant='detail'
        color={missing ? 'redText' : 'quiet'}
        role={missing ? 'alert' : undefined}
        center
        style={styles.inset}
      >
        {missing ?? t('safety.report.intro')}
      </AppText>
      <View role='radiogroup' aria-label={t('safety.report.reason')}>
        {REPORT_REASONS.map(value => (
          <RadioRow
            key={value}
            title={t(`safety.reasons.${value}`)}
            selected={reason.field.value === value}
            onPress={() => reason.field.onChange(value)}
          />
        ))}
      </View>
      <FormField
        control={control}
        name='note'
        multiline
        label={t('safety.report.note')}
        hint={t('safety.report.noteCount', {
          used: textLength(note),
          max: TEXT.note.max,
        })}
        containerStyle={styles.inset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
