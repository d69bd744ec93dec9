// Safari ignores `interactive-widget`: its keyboard covers the page, and it slides the page to show the field.

/** @param {VisualViewport} viewport */
function fitTo({ height, scale, pageTop }) {
  // Pinching narrows the view too, and must change no layout.
  const room = Math.round(height * scale);
  const isCovered = room < document.documentElement.clientHeight - 1;
  Object.assign(document.body.style, {
    height: isCovered ? `${room}px` : '',
    // With a transform the body also holds the dialogs and sheets, which are fixed.
    transform: isCovered ? `translateY(${scale > 1 ? 0 : pageTop}px)` : '',
  });
  return isCovered;
}

/** Makes the page end where the keyboard begins, so that pinned buttons stay in reach. */
export function keepAboveKeyboard() {
  const viewport = window.visualViewport;
  viewport?.addEventListener('scroll', () => fitTo(viewport));
  viewport?.addEventListener('resize', () => {
    if (fitTo(viewport) && viewport.scale <= 1)
      document.activeElement?.scrollIntoView({ block: 'nearest' });
  });
}
