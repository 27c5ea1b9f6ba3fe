import { expect, test } from 'vitest';
import { classifyGarment } from './garment';
import { gtinKeys, partNumberKeys } from './identity';
import { SKIP } from './skip';
import { wearerOf } from './wearer';

test.each([
  ['Belted shirt dress', '', 'dress', undefined],
  ['Dress shirt with tie', '', 'top', 'shirt'],
  ['Tie-dye tee, short sleeve', '', 'top', 't_shirt'],
  ['Pull-on pants', '', 'bottom', 'trousers'],
  ['Robe chemise en lin', '', 'dress', undefined],
  ['Gefütterte Jeansjacke', '', 'outerwear', 'denim_jacket'],
  ['Sommerkleider', '', 'dress', undefined],
  ['花柄ワンピース', '', 'dress', undefined],
  ['Юбка миди', '', 'bottom', 'skirt'],
  ['Aurora', 'Damen > Schuhe > Stiefeletten', 'shoes', 'ankle_boots'],
  ['Aurora', '1581', 'bottom', 'skirt'],
  ['Rain jacket', 'Apparel > Topwear', 'outerwear', undefined],
  ['Canvas tote', 'Accessories', 'bag', 'tote'],
  ['Racer tank', 'Women > Tops > Bras & Tanks', 'top', 'tank_top'],
  ['Tiger', 'Home > Women > Coats & Jackets', 'outerwear', undefined],
  ['Bracelet de bras', '', 'accessory', 'bracelet'],
  ['Fleur de lis scarf', '', 'accessory', 'scarf'],
  ['Aurora', '196', 'accessory', 'necklace'],
  ['Block button up', '', 'top', 'shirt'],
  ['Powder jacket', 'Snowboard > Jackets', 'outerwear', undefined],
  ['Wrap dress tie waist', '', 'dress', undefined],
  ['Wool jumper bottle green', '', 'top', 'sweater'],
  ['Longue veste en jean', '', 'outerwear', undefined],
  ['T-shirt "Book Club"', '', 'top', 't_shirt'],
  ['T-Shirt Toy Story', 'Herren > T-Shirts', 'top', 't_shirt'],
  ['Aurora', 'New in', undefined, undefined],
])('knows %s under "%s"', (title, path, category, type) =>
  expect(classifyGarment(title, [path])).toEqual({ category, type }),
);

test.each([
  ['Lace bra', '', SKIP.underwear],
  ['Cotton shorts', 'Men > Underwear > Shorts', SKIP.underwear],
  ['Aurora', '211', SKIP.underwear],
  ['Aurora', '696 - Home & Garden > Decor', SKIP.notClothing],
  ['Soutien-gorge', '', SKIP.underwear],
  ['Chemise de nuit', '', SKIP.underwear],
  ['Pyjama shorts', '', SKIP.underwear],
  ['Anchor mug', 'Clothing > Tops', SKIP.notClothing],
  ['Aurora', 'Home & Garden > Decor', SKIP.notClothing],
])('leaves out %s under "%s"', (title, path, reason) =>
  expect(classifyGarment(title, [path])).toEqual({ reason }),
);

test.each([
  [{ gender: 'Female' }, 'women'],
  [{ productType: "Women's Clothing", category: "Men's Clothing" }, 'women'],
  [{ tags: 'Men, Women' }, 'unisex'],
  [{ title: 'Herrenhemd' }, 'men'],
  [{ title: 'Baby blue boyfriend shirt' }, undefined],
  [{ title: 'Beach Girls tee', ageGroup: 'adult' }, undefined],
  [{ title: "Girls' dress", gender: 'female' }, 'children'],
  [{ gender: 'male', ageGroup: 'toddler' }, 'children'],
  [{ productType: 'Baby > Tops' }, 'children'],
  [{ productType: 'Kids > Unisex > Tops' }, 'children'],
  [{ title: 'Le Bambino bag', productType: 'Women > Bags' }, 'women'],
  [{ category: '182' }, 'children'],
  [{ productType: 'Garçons > Pantalons' }, 'children'],
  [{ ageGroup: 'Kleinkinder' }, 'children'],
  [{ title: 'Baby girl romper' }, 'children'],
  [{ size: '6-12M' }, 'children'],
  [{ size: '3-4 Y' }, 'children'],
])('tells who %j is for', (row, wearer) => expect(wearerOf(row)).toBe(wearer));

test('compares GTINs of any length, and trusts no filler', () => {
  expect(gtinKeys('ean:0036000291452; 36000291452')).toEqual(['gtin:00036000291452', 'gtin:00036000291452']);
  expect(['0000000000000', '5.71560E+12', '5715600000000', '2012345678903', 'n/a'].flatMap(gtinKeys)).toEqual(
    [],
  );
  expect(partNumberKeys('A.C.M.E.', 'ab-123')).toEqual(partNumberKeys('acme', 'AB 123'));
  expect([...partNumberKeys('', 'AB123'), ...partNumberKeys('Acme', 'Does not apply')]).toEqual([]);
});
