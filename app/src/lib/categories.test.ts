import { categoryValues } from './api/schema'
import { CATEGORIES } from './categories'

test('the display order lists each category of the API once', () => {
  expect([...CATEGORIES].sort()).toEqual([...categoryValues].sort())
})
