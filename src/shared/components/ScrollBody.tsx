import { clamp } from 'es-toolkit';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useErrorFinder } from '../hooks/useErrorFinder';
import { useBottomSpace } from '../navigation/useBottomSpace';

const ROOM_FOR_THE_FIELD = 100;
const ROOM_BELOW_AN_ERROR = 16;

/** The scrolling body of a screen that is not a list. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomSpace();
  const finder = useErrorFinder();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ y: 0, height: 0 });

  useEffect(() => {
    function scrollToShow(_left: number, top: number, _width: number, height: number): void {
      const least = top + height + ROOM_BELOW_AN_ERROR - viewport.current.height;
      const y = clamp(viewport.current.y, least, Math.max(least, top - ROOM_FOR_THE_FIELD));

      scroller.current?.scrollTo({ y });
    }

    return finder?.onWanted(error => {
      if (content.current) error.measureLayout(content.current, scrollToShow);
    });
  }, [finder]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={100}
      onScroll={event => (viewport.current.y = event.nativeEvent.contentOffset.y)}
      onLayout={event => (viewport.current.height = event.nativeEvent.layout.height)}
    >
      <View
        ref={content}
        collapsable={false}
        className="grow gap-4 px-4 pt-1"
        style={{ paddingBottom }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
