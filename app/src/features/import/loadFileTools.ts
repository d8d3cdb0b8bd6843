export function loadFileTools() {
  return import('./fileTools');
}
