import type { PublicProfile } from '@tapri/contract';
import type { ComponentProps, ReactNode } from 'react';

import { Avatar } from '@shared/components/Avatar';
import { ListRow } from '@shared/components/ListRow';
import { Text } from '@shared/components/Text';

interface Props extends Partial<ComponentProps<typeof ListRow>> {
  profile: PublicProfile;
}

export function PersonRow({ profile, ...row }: Props): ReactNode {
  return (
    <ListRow
      title={profile.display_name}
      subtitle={
        <Text variant="detail" color="secondary" numberOfLines={1}>
          @{profile.handle}
        </Text>
      }
      leading={<Avatar of={profile} />}
      {...row}
    />
  );
}
