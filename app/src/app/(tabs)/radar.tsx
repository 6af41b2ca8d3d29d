import { useState } from 'react'
import { TabHeader } from '../../components/Header'
import { CategoryFilter } from '../../components/radar/CategoryFilter'
import { RadarList } from '../../components/radar/RadarList'
import { Screen } from '../../components/Screen'
import { strings } from '../../i18n/tr'
import type { Category } from '../../lib/api/schema'

export default function RadarScreen() {
  const [category, setCategory] = useState<Category | null>(null)
  return (
    <Screen>
      <TabHeader title={strings.tabs.radar} subtitle={strings.radar.subtitle} />
      <CategoryFilter value={category} onChange={setCategory} />
      {/* The key resets the scroll position when the category changes. */}
      <RadarList key={category} category={category} onClearCategory={() => setCategory(null)} />
    </Screen>
  )
}
