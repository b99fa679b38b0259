// A list is cached as { pages: [{ items, nextCursor }], pageParams }.

export function getListItems(list) {
  return list?.pages.flatMap(page => page.items) ?? [];
}

export function mapPageItems(list, mapItems) {
  return {
    ...list,
    pages: list.pages.map(page => ({ ...page, items: mapItems(page.items) })),
  };
}

export function mapFirstPageItems(list, mapItems) {
  const [firstPage, ...otherPages] = list.pages;
  return {
    ...list,
    pages: [{ ...firstPage, items: mapItems(firstPage.items) }, ...otherPages],
  };
}

export function hasSeveralPages(data) {
  return data?.pages?.length > 1;
}

export function keepFirstPage({ pages, pageParams }) {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
