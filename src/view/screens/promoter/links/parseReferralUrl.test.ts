import { parseReferralUrl } from './parseReferralUrl';

test.each([
  ['https://tumako.example/r/K7M2QX9A', { code: 'K7M2QX9A' }],
  ['https://tumako.example/r/k7m2qx9a/?source=chat', { code: 'K7M2QX9A' }],
  ['tumako://r/K7M2QX9A?click=truncated', { code: 'K7M2QX9A' }],
  ['tumako://home', null],
])('parseReferralUrl(%j) is %j', (url, expected) => {
  expect(parseReferralUrl(url)).toEqual(expected);
});
