import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './text';

type Props = ComponentProps<typeof Text> & { children: string };

/** Text that a screen reader speaks as it appears: by its role in a browser, by a call on phones. */
export function Announcement(props: Props): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(props.children), [props.children]);
  return <Text role="alert" {...props} />;
}
