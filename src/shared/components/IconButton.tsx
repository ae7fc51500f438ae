import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { container: 'bg-transparent', color: 'text' },
  tonal: { container: 'bg-raised', color: 'text' },
  primary: { container: 'bg-accent', color: 'on-accent' },
} as const;

const SIZES = { medium: 'h-11 w-11', large: 'h-[52px] w-[52px]' };

interface Props extends Omit<ComponentProps<typeof Touchable>, 'children' | 'style'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  count?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 'medium',
  count = 0,
  className,
  ...props
}: Props): ReactNode {
  return (
    <Touchable
      {...props}
      aria-label={label}
      accessibilityValue={count > 0 ? { text: String(count) } : undefined}
      className={clsx(
        'items-center justify-center rounded-full',
        VARIANTS[variant].container,
        SIZES[size],
        props.disabled && 'opacity-50',
        className,
      )}
    >
      <Icon name={icon} color={VARIANTS[variant].color} />
      <View className="absolute -right-1 -top-1">
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}
