import { sumHeights, type Strip } from './Strip';

/** Groups the strips that `keepWithNext` binds. */
function splitIntoChains(strips: Strip[]): Strip[][] {
  const chains: Strip[][] = [];
  let chain: Strip[] = [];
  for (const strip of strips) {
    chain.push(strip);
    if (!strip.keepWithNext) {
      chains.push(chain);
      chain = [];
    }
  }
  return [...chains, chain];
}

/** Splits `strips` into pages of `pageHeight`. Each page after the first starts with `header`. */
export function paginateStrips(strips: Strip[], pageHeight: number, header: Strip[]): Strip[][] {
  const headerHeight = sumHeights(header);
  let page: Strip[] = [];
  const pages = [page];
  let y = 0;
  for (const chain of splitIntoChains(strips)) {
    let chainHeight = sumHeights(chain);
    for (const strip of chain) {
      const { gap = 0, repeat = [], height } = strip;
      const startsPage =
        y + gap + height > pageHeight ||
        (y + chainHeight > pageHeight &&
          headerHeight + sumHeights(repeat) + chainHeight - gap <= pageHeight);
      if (startsPage) {
        page = [...header, ...repeat, { ...strip, gap: 0 }];
        pages.push(page);
        y = sumHeights(page);
      } else {
        page.push(strip);
        y += gap + height;
      }
      chainHeight -= gap + height;
    }
  }
  return pages;
}

/** Gives the space left over on a page to its strips that have a `maxHeight`. */
export function growStrips(page: Strip[], pageHeight: number): Strip[] {
  let freeHeight = pageHeight - sumHeights(page);
  return page.map(strip => {
    if (strip.maxHeight === undefined) {
      return strip;
    }
    const height = Math.min(strip.maxHeight, strip.height + freeHeight);
    freeHeight -= height - strip.height;
    return { ...strip, height };
  });
}
