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
import { usePlaces } from '../hooks/usePlaces';
import { useRings } from '../hooks/useRings';

export function UpdateScreen({ route, navigation }: ScreenProps<'Update'>): ReactNode {
  const { t } = useTranslation();
  const rings = useRings();
  const { current, next } = usePlaces(rings.data ?? [], route.params.postId, move);
  // It is part of each slide's key, so that one that was left by going back plays from its start.
  const [stepsBack, setStepsBack] = useState(0);

  function move(to?: Post): void {
    if (to) navigation.setParams({ postId: to.id });
    else navigation.goBack();
  }

  function goBack(): void {
    setStepsBack(stepsBack + 1);
    if (current?.previous) move(current.previous);
  }

  if (current) {
    return (
      <SwipeDown onClose={() => move()}>
        {compact([next, current]).map(place => (
          <Slide
            key={`${place.update.id} ${stepsBack}`}
            place={place}
            isCurrent={place === current}
            onMove={move}
            onBack={goBack}
          />
        ))}
      </SwipeDown>
    );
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
