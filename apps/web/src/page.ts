import type { Language } from '@pertinho/shared';

/** Returns English if the browser prefers it to Portuguese, and otherwise Portuguese. */
export function getBrowserLanguage(): Language {
  const preferredTag = navigator.languages.find((tag) => /^(pt|en)\b/.test(tag));
  return preferredTag?.startsWith('en') ? 'en' : 'pt-BR';
}

export function getElement<Element extends HTMLElement>(id: string): Element {
  const element = document.querySelector<Element>(`#${id}`);
  if (!element) throw new Error(`The page has no element with id "${id}"`);
  return element;
}

/** Skips an unchanged `text`, which a screen reader would announce again. */
export function setText(id: string, text: string): void {
  const element = getElement(id);
  if (element.textContent !== text) element.textContent = text;
}

/** Fills each element that has `data-text="key"` with `labels[key]`. */
export function translatePage(language: Language, labels: Record<string, string>): void {
  document.documentElement.lang = language;
  for (const [key, label] of Object.entries(labels)) {
    for (const element of document.querySelectorAll(`[data-text="${key}"]`)) {
      element.textContent = label;
    }
  }
}
