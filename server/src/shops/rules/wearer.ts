import type { Department } from '@outfit/contract';
import type { FeedRow } from '../feeds/row';
import { GOOGLE_BABY_IDS } from './google-categories';
import { fold, wordSet } from './text';

const wordsLike = (words: string, unspaced: string): RegExp =>
  new RegExp(
    `(?<!\\p{L})(?:${[...wordSet(words)].join('|').replaceAll('*', '\\p{L}*')})(?!\\p{L})|${unspaced}`,
    'u',
  );

const WOMEN = wordsLike(
  'female women womens woman womenswear ladies damen* dame dames dam weiblich femme femmes mujer donna mulher feminin* kvinder naiset kadın damsk* wanita nữ женск* женщин* жіноч* نسائ* نساء زنانه נשים',
  'レディース|女装|女士|女裝|여성|ผู้หญิง',
);
const MEN = wordsLike(
  'male men mens man menswear gents herren* herre herr heren männlich homme hommes hombre uomo homem masculin* mænd miehet erkek męsk* pria мужск* мужчин* чоловіч* رجال* مردانه גברים',
  'メンズ|男装|男士|男裝|남성|ผู้ชาย',
);
const UNISEX = wordsLike('unisex unisexe mixte унисекс', 'ユニセックス|男女|남녀');
const CHILDREN = wordsLike(
  `kids kid's kidswear child children childrens childrenswear boys boy's girls girl's toddler toddlers infant infants newborn youth babies
   baby.boy baby.girl babykleidung kleinkind* kinder* mädchen* jungen enfant enfants fille filles garçon bébé niño niña niños niñas infantil bambino bambina bambini criança
   meisjes jongens børn børne* piger drenge lapset çocuk dziecięc* anak детск* дитяч* أطفال اطفال ילדים`,
  'キッズ|ベビー|子供|童装|儿童|童裝|아동|키즈',
);
/** In a title these are as often a slogan or a colour, so they count only in a field of their own. */
const CHILD_LABEL =
  /(?:^|[>|,/])\s*(?:baby(?:\s*(?:&|and|clothing|clothes|boy|girl).*)?|kid|girl|boy|junge|garcons|barn)\s*(?:$|[>|,/])/;
const CHILD_SIZE =
  /^(?:\d{1,2}\s*[-–/]\s*)?\d{1,2}\s*(?:y|yrs?|years?|months?|mths?|jahre|monate|ans|mois|anos|meses|ar|mdr)$|^\d{1,2}\s*[-–]\s*\d{1,2}\s*m$|^[2-5]t$|^(?:116|122|128|134|146)$/;

function departmentIn(text: string): Department | undefined {
  const [women, men] = [WOMEN.test(text), MEN.test(text)];
  if (UNISEX.test(text) || (women && men)) return 'unisex';
  return women ? 'women' : men ? 'men' : undefined;
}

const namesAdults = (text: string): boolean => WOMEN.test(text) || MEN.test(text);

const SHORT_GENDERS = new Map<string, Department>([
  ['f', 'women'],
  ['w', 'women'],
  ['m', 'men'],
]);

/** Who a product is for, from the most direct of the feed's fields that says. */
export function wearerOf(row: FeedRow): Department | 'children' | undefined {
  const fields = [row.gender, row.productType, row.category, row.tags].map((field) =>
    fold(field ?? '').replaceAll('’', "'"),
  );
  const [title, ageGroup] = [fold(row.title ?? '').replaceAll('’', "'"), fold(row.ageGroup ?? '')];
  const [gender = '', productType = '', category = '', tags = ''] = fields;
  const isForChildren = (text: string): boolean =>
    (CHILDREN.test(text) || CHILD_LABEL.test(text)) && !namesAdults(text);
  const saysChildren =
    isForChildren(ageGroup) ||
    fields.some(isForChildren) ||
    GOOGLE_BABY_IDS.has(Number(row.category)) ||
    (CHILDREN.test(title) && ![title, productType].some(namesAdults)) ||
    CHILD_SIZE.test(fold(row.size ?? ''));
  if (saysChildren && !ageGroup.startsWith('adult')) return 'children';
  return (
    SHORT_GENDERS.get(gender) ?? [gender, productType, title, category, tags].map(departmentIn).find(Boolean)
  );
}
