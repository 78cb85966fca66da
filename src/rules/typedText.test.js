import { cleanTyped } from './typedText';

test.each([
  ['\u200D555\u200C\u200D0143', '5550143'],
  ['5\u20E35\uFE0F\u20E3', '55'],
  ['tel:5550143', '5550143'],
  ['tel:Kit', 'tel:Kit'],
  ['wa.me/351912345678', '+351912345678'],
  ['http://wa.me/351912345678', '+351912345678'],
  ['see api.whatsapp.com/send?phone=351912345678', 'see +351912345678'],
  ['５'.repeat(600), '5'.repeat(600)],
  ['Ine\u0301s', 'Inés'],
])('%j is cleaned to %j', (typed, cleaned) =>
  expect(cleanTyped(typed)).toBe(cleaned),
);
