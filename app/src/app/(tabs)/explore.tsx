import { makeStyles } from '@rneui/themed'
import { useState } from 'react'
import { View } from 'react-native'
import { ExploreOverview } from '../../components/explore/ExploreOverview'
import { TagSearch } from '../../components/explore/TagSearch'
import { FormContainer } from '../../components/FormContainer'
import { TabHeader } from '../../components/Header'
import { Screen } from '../../components/Screen'
import { SearchField } from '../../components/SearchField'
import { strings } from '../../i18n/tr'
import { useHardwareBack } from '../../lib/useHardwareBack'

export default function ExploreScreen() {
  const styles = useStyles()
  const [searchText, setSearchText] = useState('')
  const clearSearch = () => setSearchText('')
  useHardwareBack(searchText ? clearSearch : undefined)
  return (
    <Screen>
      <TabHeader title={strings.tabs.explore} />
      <View style={styles.searchField}>
        <SearchField
          label={strings.explore.searchLabel}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {searchText ? (
        <FormContainer>
          <TagSearch text={searchText} onClear={clearSearch} />
        </FormContainer>
      ) : (
        <ExploreOverview />
      )}
    </Screen>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}))
