import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'accessibilityLabel' | 'disabled' | 'testID'
> {
  title: string;
  detail?: string;
  /** Cuts the title to one line. */
  oneLine?: boolean;
  icon?: IconName;
  left?: ReactNode;
  /** Part of the tap target: put a button here only in a row with no `onPress`. */
  right?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  oneLine,
  icon,
  left,
  right,
  chevron,
  destructive,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {left}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={destructive ? 'redText' : 'quiet'} />
        </View>
      )}
      <View style={styles.words}>
        <AppText
          variant='strong'
          color={destructive ? 'redText' : 'text'}
          numberOfLines={oneLine ? 1 : undefined}
          style={styles.start}
        >
          {title}
        </AppText>
        {!!detail && (
          <AppText variant='detail' color='quiet' style={styles.start}>
            {detail}
          </AppText>
        )}
      </View>
      {right}
      {chevron && <Icon name='angle-right' color='quiet' />}
    </>
  );
  return onPress ? (
    <Tappable {...props} onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View testID={props.testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    // Buttons that large text has widened go below the words.
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  icon: { width: 26, alignItems: 'center' },
  words: { flex: 1, minWidth: 88, gap: 2 },
  // A right-to-left name stays beside its picture.
  start: { textAlign: 'left' },
});
