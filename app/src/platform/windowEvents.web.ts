import type { AppServices } from '../services/appServices';

/** Typing, dialogs and the activation of a focused control keep their keys. */
function isUsedByTarget({ target, key }: KeyboardEvent): boolean {
  if (!(target instanceof Element)) return false;
  const isActivationKey = key === ' ' || key === 'Enter';
  return (
    !!target.closest('input, textarea, [role="dialog"]') || (isActivationKey && !!target.closest('button'))
  );
}

export const subscribeToShortcuts: AppServices['subscribeToShortcuts'] = (listener) => {
  function handleKeyDown(event: KeyboardEvent) {
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey || isUsedByTarget(event)) return;
    if (listener(event.key.toLowerCase())) event.preventDefault();
  }
  document.addEventListener('keydown', handleKeyDown, true);
  return () => document.removeEventListener('keydown', handleKeyDown, true);
};

export const guardPageUnload: AppServices['guardPageUnload'] = () => {
  const preventUnload = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
};
