import { squeeze, wordSet } from './text';

const YES =
  wordSet(`true yes y ja oui si sim wahr vrai verdadero vero waar active publish published instock available
  availablefororder preorder presale backorder onbackorder madetoorder buildtoorder limitedavailability limitedstock lowstock onlineonly auflager
  verfügbar lieferbar sofortlieferbar enstock disponible disponibile emestoque opvoorraad pålager ilager`);
const NO =
  wordSet(`false no n nein nee nej non não falsch faux falso onwaar draft archived private unlisted outofstock
  soldout pending discontinued unavailable notavailable notinstock instoreonly reserved nichtauflager nichtverfügbar ausverkauft
  nichtlieferbar épuisé rupturedestock enrupturedestock agotado nodisponible esaurito nondisponibile esgotado uitverkocht nietopvoorraad udsolgt`);

/** Reads a flag, a count or an availability, with or without schema.org's address; undefined if it is none of these. */
export function isAffirmative(text: string): boolean | undefined {
  const count = /^[>']?\s*(-?\d[\d.,]*)\+?(?: in stock)?$/i.exec(text)?.[1];
  if (count) return !count.startsWith('-') && /[1-9]/.test(count);
  const word = squeeze(text.replace(/^((https?:\/\/)?(www\.)?schema\.org\/|schema:)/i, ''));
  return YES.has(word) ? true : NO.has(word) ? false : undefined;
}
