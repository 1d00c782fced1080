import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useColors, type Tone } from './theme';
import { TYPE } from './type';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** Makes the text a heading of this level. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  level,
  style,
  ...rest
}: Props): ReactElement {
  const color = useColors()[tone];
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return <NativeText {...heading} {...rest} style={[TYPE[variant], { color }, style]} />;
}
