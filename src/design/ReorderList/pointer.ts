import type { RefObject } from 'react';

/** Whether a mouse is over the list. On a phone the gesture system settles all that a drag needs. */
export function useMouse(_list: RefObject<unknown>, _dragging: RefObject<unknown>): boolean {
  return false;
}
