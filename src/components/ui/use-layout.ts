import { useWindowDimensions } from 'react-native';

interface Layout {
  /** A list and the editor fit side by side. */
  split: boolean;
  /** So do a rail of tabs and the score's reasons. */
  roomy: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { split: width >= 760, roomy: width >= 1100 };
}
