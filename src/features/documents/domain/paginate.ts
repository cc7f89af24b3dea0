import { heightOf, type Strip } from './Strip';

export interface PlacedStrip {
  strip: Strip;
  y: number;
}

function chainsOf(strips: Strip[]): Strip[][] {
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

/** Deals strips onto pages `room` tall. Pages after the first start at `laterTop`. */
export function paginate(strips: Strip[], room: number, laterTop: number): PlacedStrip[][] {
  let page: PlacedStrip[] = [];
  const pages = [page];
  let y = 0;
  const place = (strip: Strip, gap = 0): void => {
    page.push({ strip, y: y + gap });
    y += gap + strip.height;
  };

  for (const chain of chainsOf(strips)) {
    let rest = heightOf(chain);
    for (const strip of chain) {
      const { gap = 0, repeat = [], height } = strip;
      const fitsFreshPage = laterTop + heightOf(repeat) + rest - gap <= room;
      if (y + (fitsFreshPage ? rest : gap + height) > room) {
        page = [];
        pages.push(page);
        y = laterTop;
        [...repeat, strip].forEach(next => place(next));
      } else {
        place(strip, gap);
      }
      rest -= gap + height;
    }
  }
  return pages;
}
