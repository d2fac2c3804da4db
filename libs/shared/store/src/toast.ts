import type { StoreContext, Toast, ToastAction } from './state';

let lastToastId = 0;

export function createToast(
  kind: Toast['kind'],
  message: string,
  actions: readonly ToastAction[] = [],
): Toast {
  lastToastId += 1;
  return { id: lastToastId, kind, message, actions };
}

export function showToast(
  { state }: StoreContext,
  kind: Toast['kind'],
  message: string,
  actions?: readonly ToastAction[],
): void {
  state.setState({ toast: createToast(kind, message, actions) });
}
