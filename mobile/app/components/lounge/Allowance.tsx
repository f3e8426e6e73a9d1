import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../../constants/theme';
import { useLimits } from '../../../hooks/useMe';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface ReadOutProps {
  icon: IconName;
  tint: ColorName;
  text: string;
}

function ReadOut({ icon, tint, text }: ReadOutProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={12} color={tint} />
      <AppText
        variant='label'
        color='onVideo'
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

/** What is left of today's clips and Likes. */
export function Allowance(): ReactElement {
  const { viewsLeft, likesLeft } = useLimits();
  return (
    <View style={styles.allowance}>
      {viewsLeft === null ? (
        <ReadOut icon='star' tint='gold' text={t('lounge.bar.unlimited')} />
      ) : (
        <ReadOut
          icon='play-circle'
          tint='accent'
          text={t('lounge.bar.clipsLeft', { count: viewsLeft })}
        />
      )}
      <ReadOut
        icon='heart'
        tint='red'
        text={t('lounge.bar.likesLeft', { count: likesLeft })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  allowance: { flex: 1, pointerEvents: 'none' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
