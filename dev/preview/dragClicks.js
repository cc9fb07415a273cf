const MAX_CLICK_DISTANCE = 16;

/** A phone cancels a press when a swipe starts, but a browser ends a mouse drag with a click on its origin. */
export function suppressClicksAfterDrag() {
  let pointerDownX = 0;

  function recordPointerDown(event) {
    pointerDownX = event.clientX;
  }

  function handleClick(event) {
    // `detail` is 0 for a click from the keyboard or a script.
    const isDrag = event.detail > 0 && Math.abs(event.clientX - pointerDownX) > MAX_CLICK_DISTANCE;
    if (isDrag) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordPointerDown, { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}
