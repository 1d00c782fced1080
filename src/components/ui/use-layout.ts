import { useWindowDimensions } from 'react-native';

interface Layout {
  /** A list and the editor fit side by side. */
  split: boolean;
  /** So do a rail of tabs and the score's reasons. */
  roomy: boolean;
  /** A keyboard would leave too little room under a pinned header. */
  short: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return { split: width >= 760, roomy: width >= 1100, short: height < 440 * fontScale };
}
