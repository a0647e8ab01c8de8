import { useColumnScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';

const MIN_TWO_COLUMN_WIDTH = 740;
const MIN_THREE_COLUMN_WIDTH = 1100;

export function useColumnCount(): 1 | 2 | 3 {
  const width = useLayoutSize().width / useColumnScale();
  if (width >= MIN_THREE_COLUMN_WIDTH) return 3;
  return width >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
}
