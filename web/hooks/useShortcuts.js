import { useEffect, useEffectEvent } from 'react';

function getShortcutName({ key, code }) {
  if (code === 'Space') {
    return 'space';
  }

  // A Russian, Arabic or Korean layout has no Latin letters, so the key's position identifies it.
  return (/^[a-z]/i.test(key) ? key : code.replace('Key', '')).toLowerCase();
}

/**
 * Page-wide keyboard shortcuts. Only the arrow keys repeat while held.
 *
 * @param {Record<string, () => void>} handlers By lower-case key name, such as `space`, `f` or `arrowup`.
 * @param {object} options
 * @param {(() => void) | null} options.onSpaceInterrupt While set, Space calls it whatever has the focus.
 */
export function useShortcuts(handlers, { onSpaceInterrupt }) {
  const handleKeyDown = useEffectEvent((event, hasKeyboardFocus) => {
    const name = getShortcutName(event);
    const isArrow = name.startsWith('arrow');
    // A slider keeps its arrow keys. A button keeps Space if it was reached with Tab, but not after a click.
    const isControlKey = isArrow ? event.target.matches('[role=slider]') : name === 'space' && hasKeyboardFocus;
    const canUseShortcut = !isControlKey && !event.target.closest('[aria-modal]');
    const handler = (name === 'space' && onSpaceInterrupt) || (canUseShortcut && handlers[name]);

    if (!handler || event.altKey || event.ctrlKey || event.metaKey) {
      return;
    }

    event.preventDefault();
    event.stopPropagation();

    if (isArrow || !event.repeat) {
      handler();
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    let keyboardFocusTarget = null;

    // Read on focus, because any key press makes the focused element match :focus-visible.
    function handleFocus({ target }) {
      keyboardFocusTarget = target.matches(':focus-visible') ? target : null;
    }

    document.addEventListener('focusin', handleFocus, options);
    document.addEventListener(
      'keydown',
      (event) => handleKeyDown(event, event.target === keyboardFocusTarget),
      options,
    );

    return () => controller.abort();
  }, []);
}
