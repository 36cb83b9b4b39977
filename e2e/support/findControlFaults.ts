/** Returns a line for each control on the page that lacks a role, a label or a 44-point target. */
export function findControlFaults(page) {
  // react-native-web gives everything that can be pressed a tab index.
  const controls = page
    .locator('#root')
    .locator('button, input, textarea, [tabindex="0"], [role="slider"]');
  return controls.evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .flatMap((element) => {
        const { offsetWidth, offsetHeight, ariaLabel } = element;
        const name = ariaLabel ?? element.textContent;
        return [
          !element.matches('[role], input, textarea') && `"${name}" has no role`,
          !ariaLabel && `"${name}" has no label`,
          Math.min(offsetWidth, offsetHeight) < 44 &&
            `"${name}" is ${offsetWidth} × ${offsetHeight}`,
        ].filter(Boolean);
      }),
  );
}
