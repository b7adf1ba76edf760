export interface ViewNode {
  /** Computed CSS values, with percentages and `auto` unresolved. */
  style: Record<string, string>;
  width: number;
  height: number;
  text: string;
  /** For a text or an input, the width of its content without wrapping. Otherwise null. */
  unwrappedWidth: number | null;
  children: ViewNode[];
}

/** Runs in the page, so it must not refer to this module's scope. It returns the app and each open modal. */
export function readViewTrees(propertyNames: string[]): ViewNode[] {
  function listChildren(element: Element): Element[] {
    return [...element.children].flatMap((child) => {
      const { display, position } = getComputedStyle(child);
      if (display === 'none' || position === 'fixed') return [];
      return display === 'contents' ? listChildren(child) : [child];
    });
  }

  function measureUnwrappedWidth(element: Element): number {
    const copy = document.body.appendChild(element.cloneNode(true) as HTMLElement);
    Object.assign(copy.style, { position: 'fixed', width: 'max-content', minWidth: 0, maxWidth: 'none', padding: 0 });
    const width = copy.offsetWidth;
    copy.remove();
    return width;
  }

  function readNode(element: Element): ViewNode {
    const styleMap = element.computedStyleMap();
    const isHtml = element instanceof HTMLElement;
    const isContainer = getComputedStyle(element).display.endsWith('flex');
    return {
      style: Object.fromEntries(propertyNames.map((name) => [name, String(styleMap.get(name))])),
      width: isHtml ? element.offsetWidth : element.clientWidth,
      height: isHtml ? element.offsetHeight : element.clientHeight,
      text: element.textContent.slice(0, 40),
      unwrappedWidth: isHtml && !isContainer ? measureUnwrappedWidth(element) : null,
      children: isContainer ? listChildren(element).map(readNode) : [],
    };
  }

  return [...document.querySelectorAll('div')]
    .filter((element) => element.id === 'root' || getComputedStyle(element).position === 'fixed')
    .filter((element) => element.offsetHeight > 0)
    .map(readNode);
}
