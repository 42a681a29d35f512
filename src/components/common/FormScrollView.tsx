import { createContext, type ReactElement, type RefObject, useCallback, useContext, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

const FIELD_MARGIN = 12;

/** Keeps `field` in view until the returned function is called. */
type TrackField = (field: View) => () => void;

export interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onContentSizeChange'> {
  ref?: RefObject<ScrollView | null>;
}

const TrackFieldContext = createContext<TrackField | null>(null);

/** Returns the ref for the view around a field's label, input and error. */
export function useFieldTracking(isFocused: boolean): RefObject<View | null> {
  const trackField = useContext(TrackFieldContext);
  const fieldRef = useRef<View>(null);
  useEffect(() => {
    if (isFocused && fieldRef.current) return trackField?.(fieldRef.current);
  }, [isFocused, trackField]);
  return fieldRef;
}

/** Keeps the whole focused field in view when the keyboard opens or an error appears. */
export function FormScrollView({ ref, onScroll, ...scrollProps }: FormScrollViewProps): ReactElement {
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const scrollToFocusedField = useCallback(() => {
    if (!contentRef.current || viewportRef.current.height === 0) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, fieldY, _width, fieldHeight) => {
      const { offsetY, height } = viewportRef.current;
      const minOffsetY = fieldY + fieldHeight + FIELD_MARGIN - height;
      const maxOffsetY = fieldY - FIELD_MARGIN;
      // minOffsetY wins for a field taller than the viewport, because the input and the error are at its bottom.
      const y = Math.max(0, minOffsetY, Math.min(offsetY, maxOffsetY));
      if (y !== offsetY) scrollViewRef.current?.scrollTo({ y });
    });
  }, [scrollViewRef]);

  const trackField = useCallback<TrackField>(
    (field) => {
      focusedFieldRef.current = field;
      scrollToFocusedField();
      return () => {
        if (focusedFieldRef.current === field) focusedFieldRef.current = null;
      };
    },
    [scrollToFocusedField],
  );

  return (
    <TrackFieldContext value={trackField}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
        ref={scrollViewRef}
        // React Native's type for this prop omits null.
        innerViewRef={contentRef as RefObject<View>}
        onScroll={(event) => {
          viewportRef.current.offsetY = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        onLayout={(event) => {
          viewportRef.current.height = event.nativeEvent.layout.height;
          scrollToFocusedField();
        }}
        onContentSizeChange={scrollToFocusedField}
      />
    </TrackFieldContext>
  );
}
