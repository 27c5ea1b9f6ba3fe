import { unescaped } from '../rules/text';

/** `shop.example/coat`, but not `index.php/coat`. */
const BARE_HOST = /^(www\.|([a-z\d-]+\.)+(?!(php|aspx?|html?|jsp|cgi)\/)[a-z]{2,}\/)/i;

export const linkOf = (written: string, baseUrl?: string): URL | undefined => {
  const link = unescaped(written).replace(/^\/\//, 'https://');
  return URL.parse(BARE_HOST.test(link) ? `https://${link}` : link, baseUrl) ?? undefined;
};

/** The first, where a cell lists several addresses. */
export const pictureOf = (written: string): string => unescaped(written).split(/[,;|]\s*(?=https?:\/\/)/)[0]!;
