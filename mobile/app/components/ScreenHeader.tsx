import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROWTH, HEADER_HEIGHT, SPACE, TOUCH } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../locales';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

export interface ScreenHeaderProps {
  title: string;
  /** In front of the title. */
  picture?: ReactNode;
  /** One action, usually a `RoundButton`. */
  right?: ReactNode;
  /** Replaces going back; null hides the arrow. */
  onBack?: (() => void) | null;
}

export function ScreenHeader({
  title,
  picture,
  right,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const back =
    onBack === undefined && navigation.canGoBack() ? navigation.goBack : onBack;
  return (
    <View style={[styles.header, { borderColor: useColors().line }]}>
      <View style={styles.side}>
        {back && (
          <RoundButton
            icon='arrow-left'
            label={t('common.back')}
            onPress={back}
          />
        )}
      </View>
      <View style={styles.middle}>
        {picture}
        <AppText
          variant='heading'
          role='heading'
          numberOfLines={1}
          maxFontSizeMultiplier={GROWTH.bar}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: 1,
  },
  side: { minWidth: TOUCH },
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  title: { flexShrink: 1 },
});
