/** Phones show toasts natively. */
export function ToastHost() {
  return null;
}
