import {
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useContext, useEffect, useRef, useState } from 'react';
import { Freeze } from 'react-freeze';
import { StyleSheet, View } from 'react-native';
import { useIsDrawn } from '../../hooks/useIsDrawn';
import { ContentHiddenContext } from './ModalLayer';

/** How far beyond the viewport items are mounted after the first frame, in points. */
const DRAW_DISTANCE = 250;
/** How far from either end the next page is requested, in screen heights. */
const PAGING_DISTANCE = 1.5;
/** By default the first frame is filled two items at a time, with a layout pass after each two. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };

/**
 * A FlashList that is frozen while its screen has no size, as under the app lock.
 * It would otherwise measure every item as 0 high and mount them all.
 */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  const navigation = useNavigation();
  const navigationRoot = useContext(NavigationContainerRefContext);
  const isHidden = useContext(ContentHiddenContext);
  const isDrawn = useIsDrawn();
  const containerRef = useRef<View>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);

  // Any navigation counts: a background tab loses its size only when a screen covers the tabs.
  useEffect(() => {
    const measureList = () =>
      setIsCollapsed(
        !navigation.isFocused() &&
          containerRef.current?.getBoundingClientRect().height === 0
      );
    // Freezing waits for the frame that draws the covering screen.
    return navigationRoot?.addListener('state', () =>
      navigation.isFocused()
        ? measureList()
        : requestAnimationFrame(measureList)
    );
  }, [navigation, navigationRoot]);

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <Freeze freeze={isHidden || isCollapsed}>
        <FlashList
          keyboardShouldPersistTaps="handled"
          drawDistance={isDrawn ? DRAW_DISTANCE : 0}
          onEndReachedThreshold={PAGING_DISTANCE}
          onStartReachedThreshold={PAGING_DISTANCE}
          overrideProps={OVERRIDE_PROPS}
          {...props}
        />
      </Freeze>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
