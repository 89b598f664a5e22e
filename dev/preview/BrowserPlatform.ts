import type { KeyValueStore } from '../../src/domain/keyValueStore';
import type { PinnedRequest } from '../../src/services/platform';
import { FakePlatform } from '../FakePlatform';

function createBrowserStore(storage: Storage, name: string): KeyValueStore {
  const prefix = `${name}:`;
  return {
    getString: key => storage.getItem(prefix + key) ?? undefined,
    getAllKeys: () =>
      Object.keys(storage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    set: (key, value) => storage.setItem(prefix + key, value),
    remove: key => storage.removeItem(prefix + key),
  };
}

function createElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** The fake device, with the browser's storage, clipboard and languages. */
export class BrowserPlatform extends FakePlatform {
  constructor(transport: PinnedRequest, storage: Storage) {
    super(transport, name => createBrowserStore(storage, name));
    this.languageCodes = navigator.languages.map(tag => tag.slice(0, 2));
  }

  /** A browser can deny clipboard access, which leaves the fake's own clipboard. */
  override readClipboard(): Promise<string> {
    return navigator.clipboard.readText().catch(() => this.clipboardText);
  }

  override writeClipboard(text: string): void {
    super.writeClipboard(text);
    navigator.clipboard.writeText(text).catch(console.info);
  }

  override shareText(text: string): void {
    const dialog = Object.assign(document.createElement('dialog'), {
      className: 'share-sheet',
      ariaLabel: 'Share sheet',
    });
    const closeButton = createElement('button', 'Done');
    closeButton.addEventListener('click', () => dialog.close());
    dialog.addEventListener('close', () => dialog.remove());
    dialog.append(createElement('h2', 'Share sheet'), createElement('code', text), closeButton);
    document.body.append(dialog);
    dialog.showModal();
  }
}
