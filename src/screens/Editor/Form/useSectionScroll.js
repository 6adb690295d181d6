import { useRef } from 'react';

/** Scrolls a ScrollView to its direct children, which `trackSection` names. */
export function useSectionScroll() {
  const scrollRef = useRef(null);
  const offsetsRef = useRef({});

  return {
    scrollRef,
    /** Returns the `onLayout` handler of the section `name`. */
    trackSection: name => event => {
      offsetsRef.current[name] = event.nativeEvent.layout.y;
    },
    scrollToSection(name) {
      scrollRef.current?.scrollTo({ y: offsetsRef.current[name] });
    },
  };
}
