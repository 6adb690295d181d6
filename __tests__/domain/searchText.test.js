import {
  buildSearchTerm,
  normalizeSearchText,
} from '../../src/domain/searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['Client CALL', 'client call'],
    ['München', 'munchen'],
    ['Mu\u0308nchen', 'munchen'],
    ['Straße', 'strasse'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['ＴＯＫＹＯ１', 'tokyo1'],
    ['ﾊﾞﾝｺｸ', 'バンコク'],
  ])('folds %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it.each(['東京', 'がっこう', 'パリ', '서울', 'r&d 🎉'])('keeps %s', text => {
    expect(normalizeSearchText(text)).toBe(text);
  });
});

describe('buildSearchTerm', () => {
  it.each([
    ['St. John’s', 'st johns'],
    [' Port-au-Prince,  Haiti ', 'port au prince haiti'],
    ['New_York', 'new york'],
    ['a|b', 'a b'],
    ['ろんどん', 'ロンドン'],
    ['서ㅇ', '서'],
  ])('turns %p into %p', (text, expected) => {
    expect(buildSearchTerm(text)).toBe(expected);
  });
});
