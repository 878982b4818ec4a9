import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A cell container for FlashList, which throws "index out of bounds" when a layout event reaches
 * the handler of an index that a search or a closed window has just removed.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const currentHandlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandlerRef.current = onLayout;
    return () => {
      currentHandlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentHandlerRef.current?.(event)} />;
}
