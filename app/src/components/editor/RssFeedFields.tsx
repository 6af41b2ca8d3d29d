import { makeStyles } from '@rneui/themed'
import { Controller, useFieldArray, useWatch, type Control } from 'react-hook-form'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { RssFeed } from '../../lib/api/schema'
import {
  EMPTY_RSS_FEED,
  MAX_RSS_FEED_COUNT,
  type SourceFormValues,
} from '../../lib/editor/sourceForm'
import { Button } from '../Button'
import { Card } from '../Card'
import { IconButton } from '../IconButton'
import { FormTextField, URL_INPUT_PROPS } from './FormTextField'
import { RssCategoryField } from './RssCategoryField'
import { RssFeedStatus } from './RssFeedStatus'

const texts = strings.sourceForm

interface RssFeedFieldsProps {
  control: Control<SourceFormValues>
  /** A row shows the status of the polled RSS feed that has its URL. */
  polledRssFeeds: RssFeed[]
}

export function RssFeedFields({ control, polledRssFeeds }: RssFeedFieldsProps) {
  const styles = useStyles()
  const { fields, append, remove } = useFieldArray({ control, name: 'rssFeeds' })
  const rows = useWatch({ control, name: 'rssFeeds' })

  return (
    <>
      {fields.map(({ id }, index) => {
        const polledRssFeed = polledRssFeeds.find(({ url }) => url === rows[index]?.url)
        return (
          <Card key={id}>
            <FormTextField
              control={control}
              name={`rssFeeds.${index}.url`}
              label={texts.rssUrl(index + 1)}
              placeholder={texts.rssUrlPlaceholder}
              // The URL wraps, because its end is what tells a source's RSS feeds apart.
              multiline
              submitBehavior="blurAndSubmit"
              style={styles.urlInput}
              {...URL_INPUT_PROPS}
            />
            {polledRssFeed && <RssFeedStatus rssFeed={polledRssFeed} />}
            <View style={styles.actions}>
              <Controller
                control={control}
                name={`rssFeeds.${index}.category`}
                render={({ field }) => (
                  <RssCategoryField value={field.value} onChange={field.onChange} />
                )}
              />
              <IconButton
                icon="trash-outline"
                label={texts.removeRssFeed(index + 1)}
                variant="plain"
                color="error"
                onPress={() => remove(index)}
              />
            </View>
          </Card>
        )
      })}
      {fields.length < MAX_RSS_FEED_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={texts.addRssFeed}
          onPress={() => append(EMPTY_RSS_FEED)}
        />
      )}
    </>
  )
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  urlInput: { minHeight: sizes.touchTarget },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
    marginRight: -spacing.sm,
  },
}))
