import type { CallParticipant } from '@tapri/contract';
import { chunk } from 'es-toolkit';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@shared/components/Avatar';
import { useOwnProfile } from '@shared/session/useSession';
import { firstNameOf } from '@shared/utils/names';

import type { CurrentCall } from '../store/callState';
import { faceOf, peopleIn } from '../store/selectors';
import { Tile } from './Tile';
import { Tint } from './Tint';

// Five others and the member make three rows.
const ROOMY_UP_TO = 5;

type Size = ComponentProps<typeof Tile>['size'];

/** One other person fills the screen. More share it in two columns. */
export function CallGrid({ current }: { current: CurrentCall }): ReactNode {
  const { t } = useTranslation();
  const me = useOwnProfile();
  const others = peopleIn(current.call).filter(({ profile }) => profile.id !== me.id);

  function ownTile(size: Size, { isOnTop = false } = {}): ReactNode {
    return (
      <Tile
        key={me.id}
        profile={me}
        caption={t('calls.you')}
        isMuted={current.isMuted}
        video={current.isCameraOn && !current.isOnHold ? current.camera : null}
        isMirrored={current.isFrontCamera}
        isOnTop={isOnTop}
        size={size}
      />
    );
  }

  function tileOf(
    { profile, is_muted, is_camera_on, is_on_hold }: CallParticipant,
    size: Size,
  ): ReactNode {
    const { isConnected, video } = current.links[profile.id] ?? {};
    const name = firstNameOf(profile.display_name);
    const isAway = is_on_hold || !isConnected;
    const trouble = t(
      isConnected === false ? 'calls.status.reconnecting' : 'calls.status.connecting',
    );

    return (
      <Tile
        key={profile.id}
        profile={profile}
        caption={isAway ? `${name} · ${is_on_hold ? t('calls.status.onHold') : trouble}` : name}
        isMuted={is_muted}
        awayIcon={isAway && (is_on_hold ? 'phone-paused' : 'sync')}
        video={isConnected && is_camera_on ? video : null}
        size={size}
      />
    );
  }

  if (others.length > 1) {
    const size = others.length > ROOMY_UP_TO ? 'small' : 'medium';
    const tiles = [...others.map(other => tileOf(other, size)), ownTile(size)];

    return (
      <View className="flex-1 gap-2">
        {chunk(tiles, 2).map((row, index) => (
          <View key={index} className="flex-1 flex-row gap-2">
            {row}
          </View>
        ))}
      </View>
    );
  }

  if (others[0]) {
    return (
      <View className="flex-1">
        {tileOf(others[0], 'large')}
        {current.camera && (
          <View className="absolute right-2 top-2 h-36 w-24">
            {ownTile('small', { isOnTop: true })}
          </View>
        )}
      </View>
    );
  }

  if (current.media === 'video' || current.isCameraOn) return ownTile('large');
  if (!current.call) return <View className="flex-1 rounded-card bg-surface" />;

  return (
    <Tint of={faceOf(current.call)}>
      <Avatar of={faceOf(current.call)} size="large" />
    </Tint>
  );
}
