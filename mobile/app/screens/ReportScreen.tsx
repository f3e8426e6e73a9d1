import type { Person } from '@lvm/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useReport } from '../../hooks/useReport';
import { t } from '../../locales';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { PersonRow } from '../components/PersonRow';
import { ReportForm } from '../components/safety/ReportForm';
import { SheetFrame } from '../components/Sheet';
import type { ScreenProps } from '../navigation/types';

export function ReportScreen(props: ScreenProps<'Report'>): ReactElement {
  const { people } = props.route.params;
  const [person, setPerson] = useState(
    people.length === 1 ? people[0] : undefined
  );
  if (person) return <ReportSheet {...props} person={person} />;
  return (
    <SheetFrame
      title={t('safety.report.who')}
      onClose={props.navigation.goBack}
    >
      {people.map(one => (
        <PersonRow
          key={one.id}
          person={one}
          chevron
          onPress={() => setPerson(one)}
        />
      ))}
    </SheetFrame>
  );
}

function ReportSheet({
  route,
  navigation,
  person,
}: ScreenProps<'Report'> & { person: Person }): ReactElement {
  const [asking, setAsking] = useState(false);
  const settled = useRef(false);

  // Going back twice would leave the room or the chat below as well.
  function back(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function close(): void {
    settled.current = true;
    back();
  }

  const report = useReport(person, route.params, close);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        const byHand = event.data.action.type === 'GO_BACK';
        if (!byHand || !report.hasNote || settled.current) return;
        event.preventDefault();
        setAsking(true);
      }),
    [navigation, report.hasNote]
  );

  return (
    <SheetFrame
      title={t('safety.report.title', { name: person.displayName })}
      onClose={back}
      footer={
        <View style={styles.actions}>
          <Button
            variant='outlined'
            tone='red'
            icon='ban'
            label={t('safety.report.block')}
            onPress={report.block}
          />
          <Button
            tone='red'
            label={t('safety.report.send')}
            onPress={report.send}
            style={styles.send}
          />
        </View>
      }
    >
      <ReportForm control={report.control} />
      <ConfirmDialog
        visible={asking}
        destructive
        title={t('safety.report.discardTitle')}
        body={t('safety.report.discardBody')}
        confirmLabel={t('safety.report.discard')}
        cancelLabel={t('safety.report.keep')}
        onConfirm={close}
        onCancel={() => setAsking(false)}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  send: { flexGrow: 1 },
});
