import type { Post } from '@tapri/contract';
import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@shared/components/Icon';

import { useLike } from '../hooks/useLike';

const DOUBLE_TAP_MS = 280;
const POP = { duration: 150 };
const HEART_STAYS_MS = 450;

interface Props extends Pick<PressableProps, 'className'> {
  post: Post;
  /** What a single tap does, if anything. */
  label?: string;
  onTap?: () => void;
  children: ReactNode;
}

/** A part of a post that a double tap likes. By default it fills its parent. */
export function LikeSurface({
  post,
  label,
  onTap,
  className = 'absolute inset-0',
  children,
}: Props): ReactNode {
  const setLiked = useLike(post);
  const firstTap = useRef<ReturnType<typeof setTimeout>>(undefined);
  const pop = useSharedValue(0);
  const heart = useAnimatedStyle(() => ({ opacity: pop.get(), transform: [{ scale: pop.get() }] }));

  useEffect(() => () => clearTimeout(firstTap.current), []);

  function tapOnce(): void {
    firstTap.current = undefined;
    onTap?.();
  }

  function tapTwice(): void {
    clearTimeout(firstTap.current);
    firstTap.current = undefined;

    pop.set(withSequence(withTiming(1, POP), withDelay(HEART_STAYS_MS, withTiming(0, POP))));
    setLiked(true);
  }

  function press(): void {
    if (firstTap.current) tapTwice();
    else firstTap.current = setTimeout(tapOnce, DOUBLE_TAP_MS);
  }

  return (
    <Pressable
      {...(onTap ? { role: 'button', 'aria-label': label } : { accessible: false, tabIndex: -1 })}
      onPress={press}
      className={className}
    >
      {children}
      <View className="pointer-events-none absolute inset-0 items-center justify-center">
        <Animated.View style={heart}>
          <Icon name="favorite" size={96} color="pink" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
