import { useWindowDimensions } from 'react-native';

/** Below this width, in points at 100% text, long words break beside an icon and a control. */
const MIN_SCALED_WIDTH = 210;

/** True when large text leaves too little width for a row's decoration. */
export function useIsLayoutNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
