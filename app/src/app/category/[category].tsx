import { Redirect, useLocalSearchParams } from 'expo-router'
import { CategoryFeed } from '../../components/feed/CategoryFeed'
import { CATEGORIES } from '../../lib/categories'

export default function CategoryScreen() {
  const params = useLocalSearchParams<{ category: string }>()
  const category = CATEGORIES.find((slug) => slug === params.category)
  return category ? <CategoryFeed category={category} /> : <Redirect href="/explore" />
}
