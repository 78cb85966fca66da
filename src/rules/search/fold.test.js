import { fold } from './fold';

test.each([
  ['ɓƀɗɖəǝɛƒǥɣɨɩƙɲɔɵʉʊʋƴƶʒ', 'bbddeeefggiiknoouuvyzz'],
  ['ґ', 'г'],
  ['ٱ', 'ا'],
  ['ךםןףץ', 'כמנפצ'],
  ['Anne-Marie', 'anne marie'],
  ['a&b', 'a & b'],
])('%s folds to %s', (text, folded) => expect(fold(text)).toBe(folded));
