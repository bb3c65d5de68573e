import { sizes } from '../themes';
import { Sheet, type SheetProps } from './Sheet';

const MIN_VISIBLE_MAP_HEIGHT = 90;

/** The permanent sheet of a map screen. Render it last in a view that fills the screen. */
export function MapSheet(props: Pick<SheetProps, 'footer' | 'onHeightChange' | 'children'>) {
  return <Sheet minTopGap={sizes.topBar + MIN_VISIBLE_MAP_HEIGHT} {...props} />;
}
