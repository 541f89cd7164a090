import { useEffect, useState, type RefObject } from 'react';

/** Whether a mouse is over the list. It also keeps a drag from scrolling, or ending in a click. */
export function useMouse(list: RefObject<unknown>, dragging: RefObject<unknown>): boolean {
  const [mouse, setMouse] = useState(false);
  useEffect(() => {
    const element = list.current as HTMLElement;
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true, passive: false };
    let dragged = false;
    element.addEventListener(
      'pointerover',
      (event) => setMouse(event.pointerType === 'mouse'),
      options,
    );
    element.addEventListener(
      'pointerup',
      () => {
        dragged = Boolean(dragging.current);
        setTimeout(() => (dragged = false), 50);
      },
      options,
    );
    element.addEventListener('click', (event) => dragged && event.stopPropagation(), options);
    element.addEventListener('dragstart', (event) => event.preventDefault(), options);
    element.addEventListener(
      'touchmove',
      (event) => dragging.current && event.preventDefault(),
      options,
    );
    return () => listening.abort();
  }, [list, dragging]);
  return mouse;
}
