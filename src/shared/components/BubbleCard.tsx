import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Color } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  color: Color;
  title: string;
  detail: string;
  /** Makes the heading a button. */
  onPress?: () => void;
  onLongPress?: () => void;
  children?: ReactNode;
}

/** The room that any card has inside a message's bubble. */
export function BubbleFrame({ children }: { children: ReactNode }): ReactNode {
  return <View className="w-[264px] max-w-full gap-2 px-2 pt-2">{children}</View>;
}

/** A card that leads with an icon and two lines. */
export function BubbleCard({ icon, color, title, detail, children, ...press }: Props): ReactNode {
  const heading = (
    <View accessible={!press.onPress} className="min-h-11 flex-row items-center gap-3">
      <IconBadge icon={icon} color={color} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="detail" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );

  return (
    <BubbleFrame>
      {press.onPress ? <Touchable {...press}>{heading}</Touchable> : heading}
      {children}
    </BubbleFrame>
  );
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
}

/** It darkens whichever colour of bubble it is on. */
export function BubbleButton({ label, ...press }: ButtonProps): ReactNode {
  return (
    <Touchable {...press} className="min-h-11 justify-center rounded-full bg-ground/40 px-4 py-1">
      <Text variant="label" color="accent" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
