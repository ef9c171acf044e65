import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

const SCROLL_MARGIN = 8;

interface ScrollIntoView {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Attach to the scroll view's only child. */
  contentRef: RefObject<View | null>;
  handleScroll: NonNullable<ScrollViewProps['onScroll']>;
  handleLayout: NonNullable<ScrollViewProps['onLayout']>;
  scrollIntoView: (view: View) => void;
}

/** Scrolls by the least distance that shows a view, and again whenever the viewport shrinks. */
export function useScrollIntoView(): ScrollIntoView {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: Infinity });

  const scrollIntoView = useCallback((view: View) => {
    targetRef.current = view;
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const { offset, height: viewportHeight } = viewport.current;
      const minOffset = top + height + SCROLL_MARGIN - viewportHeight;
      const y = Math.max(0, Math.min(top - SCROLL_MARGIN, Math.max(offset, minOffset)));
      if (y !== offset) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  return {
    scrollViewRef,
    contentRef,
    scrollIntoView,
    handleScroll: ({ nativeEvent }) => {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
    handleLayout: ({ nativeEvent: { layout } }) => {
      const hasShrunk = layout.height < viewport.current.height;
      viewport.current.height = layout.height;
      if (hasShrunk && targetRef.current) scrollIntoView(targetRef.current);
    },
  };
}
