import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { MomentLike } from '../../../hooks/useMomentLike';
import { t } from '../../../locales';
import { Icon } from '../Icon';
import { RailButton } from './RailButton';

export function LikeButton({ like }: { like: MomentLike }): ReactElement {
  const { liked, likesLeft } = like;
  const scale = useSharedValue(1);
  const beat = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (!liked) return;
    scale.set(withSequence(withTiming(1.45, { duration: 110 }), withSpring(1)));
  }, [liked, scale]);

  const spent = likesLeft === 0 && !liked;
  return (
    <RailButton
      label={t(liked ? 'lounge.like.done' : 'lounge.like.label', {
        count: likesLeft,
      })}
      caption={
        liked
          ? t('lounge.like.done')
          : t('lounge.like.left', { count: likesLeft })
      }
      size={60}
      fill={liked ? 'red' : spent ? 'glass' : 'onVideo'}
      disabled={spent}
      onPress={() => !liked && like.like()}
    >
      <Animated.View style={beat}>
        <Icon
          name='heart'
          size={28}
          color={liked || spent ? 'onVideo' : 'red'}
        />
      </Animated.View>
    </RailButton>
  );
}
