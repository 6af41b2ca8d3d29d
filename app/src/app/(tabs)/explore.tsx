import { useState } from 'react'
import { ExploreOverview } from '../../components/explore/ExploreOverview'
import { TagSearch } from '../../components/explore/TagSearch'
import { TabHeader } from '../../components/Header'
import { KeyboardAvoidingContainer } from '../../components/KeyboardAvoidingContainer'
import { Screen } from '../../components/Screen'
import { SearchField } from '../../components/SearchField'
import { Toolbar } from '../../components/Toolbar'
import { strings } from '../../i18n/tr'
import { useHardwareBack } from '../../lib/useHardwareBack'

export default function ExploreScreen() {
  const [searchText, setSearchText] = useState('')
  const clearSearch = () => setSearchText('')
  useHardwareBack(searchText ? clearSearch : undefined)
  return (
    <Screen>
      <TabHeader title={strings.tabs.explore} />
      <Toolbar>
        <SearchField
          label={strings.explore.searchLabel}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Toolbar>
      <KeyboardAvoidingContainer>
        {searchText ? <TagSearch text={searchText} onClear={clearSearch} /> : <ExploreOverview />}
      </KeyboardAvoidingContainer>
    </Screen>
  )
}
