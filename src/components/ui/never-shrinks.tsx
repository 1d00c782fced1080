import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  /** A new value starts afresh. */
  since: unknown;
  changed: boolean;
}

/** Once `changed`, keeps the height that it had before, so that what is below does not jump up. */
export function NeverShrinks({ since, changed, style, ...rest }: Props): ReactElement {
  const lastHeight = useRef(0);
  const [held, setHeld] = useState<{ since: unknown; height: number } | null>(null);
  const shownUnchanged = useRef<unknown>(null);

  useLayoutEffect(() => {
    if (!changed) shownUnchanged.current = since;
    else if (shownUnchanged.current === since) setHeld({ since, height: lastHeight.current });
  }, [changed, since]);

  return (
    <View
      {...rest}
      onLayout={({ nativeEvent }) => (lastHeight.current = nativeEvent.layout.height)}
      style={[
        style,
        changed && held !== null && held.since === since && { minHeight: held.height },
      ]}
    />
  );
}
