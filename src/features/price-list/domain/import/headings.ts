import { foldText } from '../../../../domain/services/text';
import type { SheetCell, SheetRow } from './Sheet';

export type ColumnRole = 'description' | 'price' | 'unit' | 'code' | 'kind';

export interface HeadingMatch {
  role: ColumnRole | 'cost';
  /** Among the headings of one role, a lower rank is a better match. */
  rank: number;
}

const maxHeadingLength = 80;

/** Headings that contain a price word and hold no price. */
const nonPricePattern =
  /^(sales?|purchases?)?(tax|vat|gst|hst|pst|qst|iva|discount|markup|margin|exchange)rate|^taux(de)?(tax|tva|tps|tvq|remise|marge|change)|account|cuenta|compte|date|fecha|currency|moneda|devise|(code|group|level|change|increase|centre|center)$/;

/** In English, Spanish and French. The first match decides, and its index is the rank. */
const headingPatterns: [HeadingMatch['role'], RegExp][] = [
  [
    'code',
    /^(sku|ugs|(item|product|order|stock|part|catalog|catalogue)(code|sku|number|num|no|id|#)|(code|codigo|cod|clave|ref|reference|referencia)(de|del|du|d)?(article|articulo|produit|producto)?|(numero|num|no|n)(de|d)?(parte|piece|article|articulo))$/,
  ],
  [
    'code',
    /^(model|modelo|modele|mfr|mfg|cat|supplier|vendor)(part)?(code|sku|number|no|#)$|^(upc|mpn|barcode)$/,
  ],
  [
    'description',
    /^((productservice|product|item|service)name|nom(bre)?(du|del|de)(produit|producto|article|articulo)(o|ou)?(service|servicio)?)$/,
  ],
  [
    'description',
    /^((item|product|short|part)?desc(ription)?|(description|descripcion|designation)((du|del|de)(produit|producto|article|articulo))?|libelle|concepto)$/,
  ],
  [
    'description',
    /^(name|nombre|nom|productservice|productoservicio|produitservice|(product|producto|produit|item|article|articulo|material|materiel|service|servicio|task|part)s?|labou?r|trade|manodeobra|maindoeuvre)$/,
  ],
  ['description', /^(?!.*(purchase|compra|achat)).*descrip|^(notes?|notas?|details?|detalles?)$/],
  [
    'unit',
    /^(u|um|udm|uom|per|(sales|selling|sell|price)?units?(ofmeasure)?|unidad(es)?(demedida|deventa)?|unites?(demesure|devente)?)$/,
  ],
  ['kind', /^((item|product)?type|kind|tipo(de(articulo|producto))?|type(darticle|deproduit))$/],
  ['kind', /^(category|categoria|categorie)$/],
  [
    'cost',
    /^(?!.*descrip).*(cost|cout|purchase|compra|achat|revient|buy|wholesale|mayoreo|dealer|tradeprice|netprice|yourprice|supplierprice|vendorprice|prixfournisseur|precio(de)?proveedor)/,
  ],
  [
    'price',
    /price|rate|rrp|msrp|retail|^sell|^list$|^amount$|precio|pvp|^importe$|^venta$|prix|tarif|taux|pdsf|^vente$|^vendant$|^montant$|^p[uv](ht|ttc)?$/,
  ],
];

/** Drops case, accents, spaces and punctuation, so that "*ItemCode" equals "ITEM CODE". */
export const normalizeHeading = (cell: SheetCell): string =>
  foldText(String(cell).slice(0, maxHeadingLength)).replace(/[^a-z0-9#%]/g, '');

export function matchHeading(cell: SheetCell): HeadingMatch | undefined {
  const heading = normalizeHeading(cell);
  const rank = headingPatterns.findIndex(([, pattern]) => pattern.test(heading));
  const role = headingPatterns[rank]?.[0];
  const isFalseMatch =
    (role === 'price' || role === 'cost') &&
    (nonPricePattern.test(heading) || heading.endsWith('%'));
  return role && !isFalseMatch ? { role, rank } : undefined;
}

export const isTaxInclusiveHeading = (heading: string): boolean =>
  /(inc|incl|including|with)(tax|gst|hst|vat)|(tax|taxes|gst|vat|iva)incl|coniva|avectaxe|ttc/.test(
    normalizeHeading(heading),
  );

export const maxColumnCount = 500;

/** The number of roles that `row` has a heading for, or 0 if it is under two. */
export function scoreHeaderRow({ cells }: SheetRow): number {
  const roles = new Set(
    cells.slice(0, maxColumnCount).flatMap(cell => matchHeading(cell)?.role ?? []),
  );
  return roles.size >= 2 ? roles.size : 0;
}
