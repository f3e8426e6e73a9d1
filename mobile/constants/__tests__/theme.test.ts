import { DARK, LIGHT } from '../theme';

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...colours) {
  const [low, high] = colours.map(luminance).sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

const INKS = [
  'text',
  'quiet',
  'accentText',
  'greenText',
  'redText',
  'goldText',
];
const GROUNDS = ['background', 'surface', 'accentWash', 'redWash', 'goldWash'];
const PAIRS = [
  ...INKS.flatMap(ink => GROUNDS.map(ground => [ink, ground])),
  ...['accentFill', 'greenFill', 'redFill'].map(fill => ['onFill', fill]),
  ['onGold', 'gold'],
];

test.each([LIGHT, DARK])('all text reaches 4.5:1 in $scheme', palette => {
  expect(
    PAIRS.filter(
      ([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5
    )
  ).toEqual([]);
});
