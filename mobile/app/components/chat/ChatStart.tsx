import type { Spark } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';

/** Who the chat is with, above its first message. */
export function ChatStart({ spark }: { spark: Spark }): ReactElement {
  const { displayName: name, age, gender, interest } = spark.other;
  const about = [gender, interest].filter(Boolean).join(' · ');
  return (
    <View style={styles.start}>
      <Avatar person={spark.other} size={88} style={styles.face} />
      <AppText variant='title' center>
        {t('sparks.chat.person', { name, age })}
      </AppText>
      {!!about && <AppText center>{about}</AppText>}
      <AppText variant='detail' color='quiet' center>
        {t(spark.asTeam ? 'sparks.chat.startAsTeam' : 'sparks.chat.start')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  start: { gap: SPACE.xs, padding: SPACE.xl },
  face: { alignSelf: 'center', marginBottom: SPACE.sm },
});
