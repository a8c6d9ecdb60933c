import { useHasLargeText } from './use-has-large-text';
import { useIsShortWindow } from './use-is-short-window';

/** Returns whether few lines of text fit the window, because it is short or the text is large. */
export function useIsCompactLayout(): boolean {
  const isShortWindow = useIsShortWindow();
  const hasLargeText = useHasLargeText();
  return isShortWindow || hasLargeText;
}
