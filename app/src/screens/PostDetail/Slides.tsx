import { useEffect, useRef, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

export interface SlidesProps {
  photoKeys: string[];
  index: number;
  width: number;
  height: number;
  onIndex: (index: number) => void;
  renderPhoto: (index: number) => ReactElement;
}

/** Loaded on demand: the animation libraries weigh more than the rest of the screen. */
export default function Slides(props: SlidesProps): ReactElement {
  const { photoKeys, index, width, height, onIndex, renderPhoto } = props;
  const carousel = useRef<CarouselRef>(null);
  const first = useRef(index).current;

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() === index) return;
    carousel.current?.scrollTo({ index, animated: true });
  }, [index]);

  return (
    <GestureHandlerRootView style={{ width, height }}>
      <Carousel
        ref={carousel}
        data={photoKeys}
        keyExtractor={key => key}
        loop={false}
        defaultIndex={first}
        style={{ width, height }}
        onSnapToItem={onIndex}
        // Up and down belongs to the page.
        onConfigurePanGesture={pan => {
          pan.activeOffsetX([-10, 10]);
          pan.config.touchAction = 'pan-y';
        }}
        renderItem={slide => renderPhoto(slide.index)}
      />
    </GestureHandlerRootView>
  );
}
