import type { AppStore } from './appStore';

/** Shows a transient message in place of the current one. */
export function showNotice(store: AppStore, text: string): void {
  store.setState(({ notice }) => ({ notice: { id: notice.id + 1, text, isVisible: true } }));
}

export function hideNotice(store: AppStore): void {
  store.setState(({ notice }) => ({ notice: { ...notice, isVisible: false } }));
}

export function copyWithNotice(store: AppStore, clipboardText: string, noticeText: string): void {
  store.platform.writeClipboard(clipboardText);
  store.platform.triggerHaptic('success');
  showNotice(store, noticeText);
}
