import { useRef, type ComponentRef } from 'react';
import { ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';

/** Room for a field's hint or error below its input. */
const BOTTOM_MARGIN = 32;

function measureBounds(view: HostInstance): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) => {
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}

/**
 * A ScrollView that keeps the focused input visible when the keyboard shrinks it.
 * KeyboardAvoidingView only resizes its content; it does not scroll.
 */
export function FormScrollView(props: ScrollViewProps) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffset = useRef(0);
  const focusedInput = useRef<HostInstance | null>(null);

  async function revealFocusedInput(): Promise<void> {
    const viewportView = scrollView.current?.getNativeScrollRef();
    if (!viewportView || !focusedInput.current) return;
    const [viewport, input] = await Promise.all([
      measureBounds(viewportView),
      measureBounds(focusedInput.current),
    ]);
    const hiddenHeight = input.bottom + BOTTOM_MARGIN - viewport.bottom;
    const distance = Math.min(hiddenHeight, input.top - viewport.top);
    if (distance > 0) scrollView.current?.scrollTo({ y: scrollOffset.current + distance });
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      onFocus={({ target }) => (focusedInput.current = typeof target === 'object' ? target : null)}
      onBlur={() => (focusedInput.current = null)}
      onLayout={revealFocusedInput}
      {...props}
    />
  );
}
