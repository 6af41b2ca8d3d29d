import { makeStyles } from '@rneui/themed'
import { strings } from '../../i18n/tr'
import type { PerspectiveAnalysis } from '../../lib/api/schema'
import { ArticleListItem } from '../ArticleListItem'
import { RowList } from '../RowList'
import { SectionHeader } from '../SectionHeader'
import { Text } from '../Text'
import { BalanceCard } from './BalanceCard'
import { BucketSharesCard } from './BucketSharesCard'
import { CategoryShares } from './CategoryShares'

interface ReadingAnalysisProps {
  analysis: PerspectiveAnalysis
  openCount: number
}

export function ReadingAnalysis({ analysis, openCount }: ReadingAnalysisProps) {
  const styles = useStyles()
  return (
    <>
      <BalanceCard analysis={analysis} />
      <BucketSharesCard analysis={analysis} openCount={openCount} />
      <CategoryShares categories={analysis.categories} />
      {analysis.suggestions.length > 0 && (
        <>
          <SectionHeader
            title={strings.perspective.suggestionsTitle}
            hint={strings.perspective.suggestionsHint}
          />
          <RowList>
            {analysis.suggestions.map((article) => (
              <ArticleListItem key={article.id} storyId={article.storyId} article={article} />
            ))}
          </RowList>
        </>
      )}
      <Text variant="caption" color="textSecondary" align="center" style={styles.method}>
        {strings.perspective.method}
      </Text>
    </>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  method: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
}))
