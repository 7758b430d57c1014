import { parseItemList } from './itemList';

test.each([
  ['bread\nmilk\n\neggs\n', ['bread', 'milk', 'eggs']],
  ['1. Sugar 2kg\r\n2) Salt', ['Sugar 2kg', 'Salt']],
  ['- 2 heaps of tomatoes\n• 1.5 kg beef', ['2 heaps of tomatoes', '1.5 kg beef']],
  ['bread, milk, eggs', ['bread', 'milk', 'eggs']],
  ['1,5 kg beef; 2 onions,3 eggs\n', ['1,5 kg beef', '2 onions', '3 eggs']],
  ['Cooking oil, 2.5L\nRice, 2kg', ['Cooking oil, 2.5L', 'Rice, 2kg']],
  ['Paracetamol, 500 mg', ['Paracetamol, 500 mg']],
  ['rice, 2kg, mangoes, 6, 2 lemons', ['rice, 2kg', 'mangoes, 6', '2 lemons']],
])('parseItemList reads %j as %j', (input, expected) => {
  expect(parseItemList(input)).toEqual({ value: expected });
});

test.each([' \n ', '-\n•', ','])('parseItemList refuses %j as empty', input => {
  expect(parseItemList(input)).toEqual({ error: 'item_list_empty' });
});
