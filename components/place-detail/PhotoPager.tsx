import { type ReactElement, type ReactNode, useRef } from 'react';
import { I18nManager, ScrollView, useWindowDimensions, View } from 'react-native';

interface PhotoPagerProps {
  urls: string[];
  initialIndex: number;
  renderPhoto: (url: string, index: number) => ReactNode;
  onIndexChange: (index: number) => void;
}

/** Pages as wide as the window. */
export function PhotoPager({
  urls,
  initialIndex,
  renderPhoto,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const lastIndex = urls.length - 1;

  /** Scroll offsets start at the physical left, where a right-to-left layout has its last page. */
  function mirrorIndex(index: number): number {
    return I18nManager.isRTL ? lastIndex - index : index;
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="photo-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: mirrorIndex(initialIndex) * width, animated: false })
      }
      onScroll={({ nativeEvent }) => {
        const pageFromLeft = Math.round(nativeEvent.contentOffset.x / width);
        onIndexChange(mirrorIndex(Math.min(Math.max(pageFromLeft, 0), lastIndex)));
      }}
    >
      {urls.map((url, index) => (
        <View key={index} style={{ width, height: '100%' }}>
          {renderPhoto(url, index)}
        </View>
      ))}
    </ScrollView>
  );
}
