import type { MatchListItem, MatchPage } from './matchQueries';

/**
 * Returns `pages` with the current `items` of `matchIds`. Returns null when one of those matches
 * was added, removed or moved, because the page boundaries then have to be read again.
 */
export function replaceListItems(
  pages: MatchPage[],
  matchIds: string[],
  items: MatchListItem[],
): MatchPage[] | null {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const loadedById = new Map(pages.flatMap(page => page.matches).map(item => [item.id, item]));
  const { nextCursor } = pages[pages.length - 1];

  function hasSamePosition(matchId: string): boolean {
    const item = itemsById.get(matchId);
    if (!item) return false;
    const loadedItem = loadedById.get(matchId);
    if (loadedItem) return loadedItem.startedAt === item.startedAt;
    return nextCursor !== null && Date.parse(item.startedAt) < nextCursor.startedAtMs;
  }

  if (!matchIds.every(hasSamePosition)) return null;
  return pages.map(page => ({
    ...page,
    matches: page.matches.map(item => itemsById.get(item.id) ?? item),
  }));
}
