import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { colors, type Color } from '../theme/tokens';

const VARIANTS = {
  hero: 'font-display text-3xl',
  display: 'font-display text-2xl',
  title: 'font-title text-xl',
  strong: 'font-strong text-base',
  body: 'font-body text-base',
  label: 'font-strong text-sm',
  detail: 'font-body text-sm',
  caption: 'font-body text-xs',
  badge: 'font-strong text-xs',
  overline: 'font-strong text-xs uppercase',
};

const DEVANAGARI = /[\u0900-\u097f]/;

export type TextVariant = keyof typeof VARIANTS;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Color;
}

export function Text({
  variant = 'body',
  color = 'text',
  className,
  style,
  ...props
}: Props): ReactNode {
  // Space between its letters breaks the line that joins a Devanagari word.
  const isSpaced =
    variant === 'overline' &&
    typeof props.children === 'string' &&
    !DEVANAGARI.test(props.children);

  return (
    <NativeText
      {...props}
      className={clsx(VARIANTS[variant], isSpaced && 'tracking-wider', className)}
      style={[{ color: colors[color] }, style]}
    />
  );
}
