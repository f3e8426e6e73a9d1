import type { ExcerptLine, QueueItem } from '@lvm/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { inSentence } from '../../../locales/inSentence';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ClipPlayer } from '../clips/ClipPlayer';
import { Poster } from '../Poster';
import { Sheet } from '../Sheet';

type Report = NonNullable<QueueItem['report']>;

function Caption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant='detail' color='quiet'>
      {text}
    </AppText>
  );
}

function Picture({ url }: { url: string }): ReactElement {
  return (
    <Poster
      url={url}
      contentFit='contain'
      style={[styles.picture, { backgroundColor: useColors().video }]}
    />
  );
}

function ClipEvidence({ item }: { item: QueueItem }): ReactElement {
  const [playing, setPlaying] = useState(false);
  const { clip, subject } = item;
  if (!clip) return <Caption text={t('safety.moderation.noClip')} />;
  return (
    <View style={styles.stack}>
      <View>
        <Picture url={clip.posterUrl} />
        <Button
          compact
          icon='play'
          label={t('safety.moderation.play')}
          onPress={() => setPlaying(true)}
          style={styles.play}
        />
      </View>
      {clip.ownerName !== undefined && (
        <Caption
          text={t('safety.moderation.partnerClip', { name: clip.ownerName })}
        />
      )}
      <Sheet
        visible={playing}
        title={clip.ownerName ?? subject.displayName}
        closeLabel={t('common.close')}
        onClose={() => setPlaying(false)}
      >
        <View style={styles.player}>
          <ClipPlayer videoUrl={clip.videoUrl} posterUrl={clip.posterUrl} />
        </View>
      </Sheet>
    </View>
  );
}

function Line(props: { line: ExcerptLine; report: Report }): ReactElement {
  const { line, report } = props;
  const colors = useColors();
  const name = line.bySubject ? report.subjectName : report.reporterName;
  const ground = line.bySubject ? colors.redWash : colors.background;
  return (
    <View
      style={[
        styles.line,
        !line.bySubject && styles.reply,
        { backgroundColor: ground },
      ]}
    >
      <AppText variant='tag'>
        {line.id === report.contextId
          ? t('safety.moderation.namedLine', { name })
          : name}
      </AppText>
      <AppText selectable>{line.body}</AppText>
    </View>
  );
}

/** The clip, the chat excerpt or the room snapshot of a queue item. */
export function Evidence({ item }: { item: QueueItem }): ReactElement {
  const { report, messages, room } = item;
  if (report && messages) {
    return (
      <View style={styles.stack}>
        {messages.map(line => (
          <Line key={line.id} line={line} report={report} />
        ))}
        {messages.length === 0 && (
          <Caption text={t('safety.moderation.noMessages')} />
        )}
      </View>
    );
  }
  if (!room) return <ClipEvidence item={item} />;
  return (
    <View style={styles.stack}>
      {room.stillUrl && <Picture url={room.stillUrl} />}
      <Caption
        text={t(`safety.moderation.${room.stillUrl ? 'still' : 'noStill'}`)}
      />
      <Caption
        text={t('safety.moderation.roster', {
          names: room.roster.map(inSentence).join(', '),
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.xs },
  picture: { height: 200, borderRadius: RADIUS.control },
  play: { position: 'absolute', start: SPACE.sm, bottom: SPACE.sm },
  player: { height: 440, aspectRatio: 9 / 16, alignSelf: 'center' },
  line: {
    maxWidth: '88%',
    alignSelf: 'flex-start',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  reply: { alignSelf: 'flex-end' },
});
