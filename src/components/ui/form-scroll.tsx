import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

const MARGIN = 12;

export type Reveal = (part: View | null) => void;

const RevealContext = createContext<Reveal>(() => undefined);

/** Scrolls a part of the form into view, and again whenever the keyboard shrinks the view. */
export function useReveal(): Reveal {
  return useContext(RevealContext);
}

interface Props {
  ref?: Ref<Reveal>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FormScroll({ ref, contentStyle, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const current = useRef<View | null>(null);

  const reveal = useCallback<Reveal>((part) => {
    current.current = part;
    if (!content.current || viewport.current.height === 0) return;
    part?.measureLayout(content.current, (_x, top, _width, height) => {
      const least = top + height + MARGIN - viewport.current.height;
      const y = Math.min(Math.max(viewport.current.top, least), top - MARGIN);
      if (y !== viewport.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);
  useImperativeHandle(ref, () => reveal, [reveal]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        const shrank = nativeEvent.layout.height < (viewport.current.height || Infinity);
        viewport.current.height = nativeEvent.layout.height;
        if (shrank) reveal(current.current);
      }}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
