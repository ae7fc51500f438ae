import type { Post } from '@tapri/contract';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Unavailable } from '@features/posts';
import { Header } from '@shared/components/Header';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import type { ScreenProps } from '@shared/navigation/routes';

import { Slide } from '../components/Slide';
import { SwipeDown } from '../components/SwipeDown';
import { useRings } from '../hooks/useRings';
import { placeOf, type Ring } from '../store/rings';

export function UpdateScreen({ route, navigation }: ScreenProps<'Update'>): ReactNode {
  const { t } = useTranslation();
  const { postId } = route.params;
  const rings = useRings();

  function move(to?: Post): void {
    if (to) navigation.setParams({ postId: to.id });
    else navigation.goBack();
  }

  if (rings.data && placeOf(rings.data, postId)) {
    return <Slides rings={rings.data} postId={postId} onMove={move} />;
  }

  return (
    <Screen>
      <Header title={t('posts.kinds.update')} />
      <QueryView query={rings} skeleton="rows">
        {() => !rings.isFetching && <Unavailable />}
      </QueryView>
    </Screen>
  );
}

interface SlidesProps {
  rings: Ring[];
  postId: string;
  onMove: (to?: Post) => void;
}

function Slides({ rings, postId, onMove }: SlidesProps): ReactNode {
  // Watching a ring moves it down the row, so the viewer keeps the order that it opened with.
  const [authorIds] = useState(() => rings.map(ring => ring.author.id));
  const ordered = authorIds.flatMap(id => rings.filter(ring => ring.author.id === id));

  const current = placeOf(ordered, postId);
  const next = current?.next && placeOf(ordered, current.next.id);

  return (
    <SwipeDown onClose={() => onMove()}>
      {compact([next, current]).map(place => (
        <Slide key={place.update.id} place={place} isCurrent={place === current} onMove={onMove} />
      ))}
    </SwipeDown>
  );
}
