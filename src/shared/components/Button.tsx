import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';

import { useErrorFinder } from '../hooks/useErrorFinder';
import { colors, shadows } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { container: 'bg-accent', color: 'on-accent' },
  secondary: { container: 'bg-raised', color: 'text' },
  quiet: { container: 'bg-transparent', color: 'accent' },
  danger: { container: 'bg-danger', color: 'on-accent' },
} as const;

// The small size reaches the 44 points that a thumb needs through its hit slop.
const SIZES = {
  small: { container: 'min-h-9 px-4', text: 'label', hitSlop: 4 },
  medium: { container: 'min-h-11 px-5', text: 'label', hitSlop: 0 },
  large: { container: 'min-h-[52px] px-6', text: 'strong', hitSlop: 0 },
} as const;

interface Props extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  /** Shows a spinner and takes no second press. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  disabled,
  className,
  onPress,
  ...props
}: Props): ReactNode {
  const { container, color } = VARIANTS[variant];
  const glows = variant === 'primary' && size === 'large' && !disabled;
  const errorFinder = useErrorFinder();

  return (
    <Touchable
      {...props}
      onPress={event => {
        onPress?.(event);
        if (variant === 'primary') errorFinder?.showFirst();
      }}
      disabled={isBusy || disabled}
      aria-busy={isBusy}
      hitSlop={SIZES[size].hitSlop}
      style={glows && shadows.glow}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-1',
        container,
        SIZES[size].container,
        disabled && 'opacity-50',
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text variant={SIZES[size].text} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
