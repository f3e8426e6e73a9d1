import type { Person } from '@lvm/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useReport } from '../../hooks/useReport';
import { t } from '../../locales';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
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
        setAsking(asked => !asked);
      }),
    [navigation, report.hasNote]
  );

  // A step of the sheet, not a dialog: iOS cannot dismiss a modal while another leaves it.
  if (asking) {
    return (
      <SheetFrame
        title={t('safety.report.discardTitle')}
        closeLabel={t('safety.report.keep')}
        onClose={() => setAsking(false)}
        footer={
          <Button
            tone='red'
            label={t('safety.report.discard')}
            onPress={close}
          />
        }
      >
        <AppText color='quiet' role='alert' center style={styles.question}>
          {t('safety.report.discardBody')}
        </AppText>
      </SheetFrame>
    );
  }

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
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  send: { flexGrow: 1 },
  question: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
