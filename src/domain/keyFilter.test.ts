import { createKeySummary } from '../../test/support/factories';
import { searchKeys } from './keyFilter';

const isFound = (keyFields, query) => searchKeys([createKeySummary(keyFields)], query).length === 1;

it.each([
  ['Work phone', ' WORK  ph'],
  ['Café', 'cafe'],
  ['Алёна', 'АЛЕНА'],
  ['Артем', 'артём'],
  ['Oʻgʻlim', "o'g’lim"],
  ["Do'kon", 'do`kon'],
  ['a (b)', '(b'],
])('finds the name "%s" by "%s"', (name, query) => {
  expect(isFound({ name }, query)).toBe(true);
});

it.each(['14', '#14', 'Key #14', 'ключ № 14'])('finds the id 14 by "%s"', query => {
  expect(isFound({ id: '14' }, query)).toBe(true);
});

it('distinguishes й from и', () => {
  expect(isFound({ name: 'Мой' }, 'мои')).toBe(false);
});
