import { useCallback, useEffect, useRef, type ComponentRef } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';

/**
 * Scrolls a section, which must be a direct child of the scroll view, to the top: on request,
 * and when the keyboard shrinks the scroll view while hasFocusedField is true.
 */
export function useSectionScroll(hasFocusedField: boolean) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const sectionOffsetRef = useRef(0);

  const scrollToSection = useCallback(() => {
    // The next frame, because the section may be expanding in the current one.
    requestAnimationFrame(() =>
      scrollViewRef.current?.scrollTo({ y: sectionOffsetRef.current }),
    );
  }, []);

  useEffect(() => {
    if (!hasFocusedField) return;
    scrollToSection();
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToSection,
    );
    return () => subscription.remove();
  }, [hasFocusedField, scrollToSection]);

  function measureSection({ nativeEvent }: LayoutChangeEvent): void {
    sectionOffsetRef.current = nativeEvent.layout.y;
  }

  return { scrollViewRef, measureSection, scrollToSection };
}
