import { linkIn } from './links';

test.each([
  ['https://shop.example/coat?size=m&colour=navy', 'https://shop.example/coat?size=m&colour=navy'],
  ['Look at this: https://shop.example/coat.', 'https://shop.example/coat'],
  ['(see https://shop.example/coat)', 'https://shop.example/coat'],
  ['https://wiki.example/Mac_(coat)', 'https://wiki.example/Mac_(coat)'],
  ['見て https://shop.example/コート。', 'https://shop.example/コート'],
  ['これhttps://shop.example/a、かわいい', 'https://shop.example/a'],
  ['HTTPS://SHOP.EXAMPLE/A\nhttps://shop.example/b', 'HTTPS://SHOP.EXAMPLE/A'],
  ['file:///photos/coat.jpg or shop.example', undefined],
])('the link in %j', (text, link) => expect(linkIn(text)).toBe(link));
