/**
 * A phone delivers a tap to the view on which the finger went down. A browser sends its click to
 * whatever is there on release, such as the scrim of the sheet that a long press opened.
 */
export function suppressStrayClicks(): void {
  const countDialogs = () => document.querySelectorAll('[role="dialog"]').length;
  let dialogCountAtPress = 0;

  function filterClick(event: PointerEvent): void {
    if (event.pointerType === 'touch' && countDialogs() > dialogCountAtPress)
      event.stopPropagation();
  }

  document.addEventListener('pointerdown', () => (dialogCountAtPress = countDialogs()), true);
  document.addEventListener('click', filterClick, true);
}
