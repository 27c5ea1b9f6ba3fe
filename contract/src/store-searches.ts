export interface StoreSearch {
  store: string;
  url: string;
}

/** Each store's search address by ISO 3166 country, to which the words are appended. */
type Searches = Record<string, string>;

const at = (address: (site: string) => string, sites: Searches): Searches =>
  Object.fromEntries(
    Object.entries(sites).flatMap(([countries, site]) =>
      countries.split(' ').map((country) => [country, address(site)]),
    ),
  );

const LOCAL_STORES: Record<string, Searches> = {
  Zalando: at((site) => `https://www.zalando.${site}/catalog/?q=`, {
    AT: 'at',
    BE: 'be',
    CH: 'ch',
    CZ: 'cz',
    DE: 'de',
    DK: 'dk',
    EE: 'ee',
    ES: 'es',
    FI: 'fi',
    FR: 'fr',
    GB: 'co.uk',
    HR: 'hr',
    HU: 'hu',
    IE: 'ie',
    IT: 'it',
    LT: 'lt',
    LV: 'lv',
    NL: 'nl',
    NO: 'no',
    PL: 'pl',
    RO: 'ro',
    SE: 'se',
    SI: 'si',
    SK: 'sk',
  }),
  Nordstrom: { US: 'https://www.nordstrom.com/sr?keyword=' },
  Flipkart: { IN: 'https://www.flipkart.com/search?q=' },
  Trendyol: { TR: 'https://www.trendyol.com/sr?q=' },
  Musinsa: { KR: 'https://www.musinsa.com/search/goods?keyword=' },
  Rakuten: { JP: 'https://search.rakuten.co.jp/search/mall/' },
  Taobao: { CN: 'https://s.taobao.com/search?q=' },
  Wildberries: { RU: 'https://www.wildberries.ru/catalog/0/search.aspx?search=' },
  Rozetka: { UA: 'https://rozetka.com.ua/search/?text=' },
  Digikala: { IR: 'https://www.digikala.com/search/?q=' },
  Skroutz: { GR: 'https://www.skroutz.gr/search?keyphrase=' },
  Daraz: at((site) => `https://www.daraz.${site}/catalog/?q=`, { BD: 'com.bd', PK: 'pk' }),
  Jumia: at((site) => `https://www.jumia.${site}/catalog/?q=`, {
    EG: 'com.eg',
    KE: 'co.ke',
    MA: 'ma',
    NG: 'com.ng',
  }),
  Noon: at((site) => `https://www.noon.com/${site}/search/?q=`, {
    AE: 'uae-en',
    EG: 'egypt-en',
    SA: 'saudi-en',
  }),
  Shopee: at((site) => `https://shopee.${site}/search?keyword=`, {
    BR: 'com.br',
    ID: 'co.id',
    MY: 'com.my',
    PH: 'ph',
    SG: 'sg',
    TH: 'co.th',
    TW: 'tw',
    VN: 'vn',
  }),
  'Mercado Libre': at((site) => `https://listado.mercadolibre.${site}/`, {
    AR: 'com.ar',
    CL: 'cl',
    CO: 'com.co',
    MX: 'com.mx',
  }),
  Amazon: at((site) => `https://www.amazon.${site}/s?k=`, {
    AE: 'ae',
    'AU NZ': 'com.au',
    BE: 'com.be',
    BR: 'com.br',
    CA: 'ca',
    'DE AT CH': 'de',
    EG: 'eg',
    'ES PT': 'es',
    FR: 'fr',
    'GB IE': 'co.uk',
    IN: 'in',
    IT: 'it',
    JP: 'co.jp',
    MX: 'com.mx',
    NL: 'nl',
    PL: 'pl',
    SA: 'sa',
    SE: 'se',
    SG: 'sg',
    TR: 'com.tr',
    US: 'com',
  }),
  Vinted: at((site) => `https://www.vinted.${site}/catalog?search_text=`, {
    AT: 'at',
    BE: 'be',
    CZ: 'cz',
    DE: 'de',
    DK: 'dk',
    ES: 'es',
    FI: 'fi',
    FR: 'fr',
    GB: 'co.uk',
    HU: 'hu',
    IT: 'it',
    LT: 'lt',
    NL: 'nl',
    PL: 'pl',
    PT: 'pt',
    RO: 'ro',
    SE: 'se',
    SK: 'sk',
  }),
};

const WORLDWIDE_STORES: Searches = {
  ASOS: 'https://www.asos.com/search/?q=',
  eBay: 'https://www.ebay.com/sch/i.html?_nkw=',
  Etsy: 'https://www.etsy.com/search?q=',
};

const MOST_SEARCHES = 4;

/** Where else to look for an item: the country's own stores first, then ones that ship widely. */
export function storeSearches(description: string, country?: string | null): StoreSearch[] {
  const local = Object.entries(LOCAL_STORES).flatMap(([store, searches]): [string, string][] => {
    const address = searches[country?.toUpperCase() ?? ''];
    return address ? [[store, address]] : [];
  });
  return [...local, ...Object.entries(WORLDWIDE_STORES)]
    .slice(0, MOST_SEARCHES)
    .map(([store, address]) => ({ store, url: address + encodeURIComponent(description.trim()) }));
}
