/**
 * A browser aims a tap's click at whatever is under the finger after pointerup. Gesture Handler's
 * Pressable navigates on pointerup, so that click would press a control of the next screen.
 */
export function ignoreRetargetedClicks(): void {
  let pressedButton: Element | null = null;

  function recordPressedButton({ target }: PointerEvent): void {
    pressedButton = (target as Element).closest('[role="button"]');
  }

  function stopRetargetedClick(event: PointerEvent): void {
    if (event.pointerType !== 'touch' || !pressedButton) return;
    if (!pressedButton.contains(event.target as Node)) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordPressedButton, true);
  window.addEventListener('click', stopRetargetedClick, true);
}
