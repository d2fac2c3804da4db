export function getPageElement(id: 'announcer' | 'splash'): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`Element not found in index.html: id=${id}`);
  }
  return element;
}
