import { fireEvent, screen, within } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { Dimensions } from 'react-native'
import { renderWithTheme } from '../../tests/renderWithTheme'
import { buildStoryCard, getTimeMinutesAgo } from '../../tests/support/builders'
import { CategoryArtwork } from './CategoryArtwork'
import { IconButton } from './IconButton'
import { StoryCard } from './StoryCard'

function setFontScale(fontScale: number) {
  const window = { width: 390, height: 844, scale: 3, fontScale }
  jest.spyOn(Dimensions, 'get').mockReturnValue(window)
}

afterEach(() => jest.restoreAllMocks())

test('the accessibility label states everything that the card shows', () => {
  const story = buildStoryCard({
    headline: 'Vapur seferleri arttı',
    important: true,
    category: 'agenda',
    firstSeenAt: getTimeMinutesAgo(125),
    sourceCount: 5,
    leftCount: 1,
    centreCount: 2,
    rightCount: 1,
  })

  renderWithTheme(<StoryCard story={story} rank={3} read onPress={jest.fn()} />)

  expect(screen.getByRole('button')).toHaveAccessibleName(
    '3. sıra, Vapur seferleri arttı, Önemli, Gündem, 2 saat önce, 5 kaynak, ' +
      'Kaynak dağılımı: sol 1, merkez 2, sağ 1, Okundu',
  )
})

test('the category has Turkish capitals', () => {
  renderWithTheme(<StoryCard story={buildStoryCard({ category: 'science' })} onPress={jest.fn()} />)

  expect(screen.getByText('BİLİM')).toBeOnTheScreen()
})

test('a read story has a dimmed headline', () => {
  const story = buildStoryCard({ headline: 'Vapur seferleri arttı' })

  renderWithTheme(<StoryCard story={story} read onPress={jest.fn()} />)

  expect(screen.getByText('Vapur seferleri arttı')).toHaveStyle({ color: '#525B6E' })
})

test('the save button is not nested in the button that opens the story', () => {
  const story = buildStoryCard({ headline: 'Vapur seferleri arttı' })
  const saveButton = <IconButton icon="bookmark" label="Kaydet" onPress={jest.fn()} />

  renderWithTheme(<StoryCard story={story} actionButton={saveButton} onPress={jest.fn()} />)

  expect(screen.getByLabelText('Kaydet')).toBeOnTheScreen()
  expect(within(screen.getByLabelText(/Vapur/)).queryByLabelText('Kaydet')).toBeNull()
})

test('a broken image is replaced by the artwork of its category', () => {
  const story = buildStoryCard({ category: 'sports', imageUrl: 'https://example.com/a.jpg' })
  renderWithTheme(<StoryCard story={story} variant="large" />)

  fireEvent(screen.UNSAFE_getByType(Image), 'error')

  expect(screen.UNSAFE_getByType(CategoryArtwork).props.category).toBe('sports')
})

test.each([
  [1, 1],
  [2, 0],
])('a compact card at font scale %d has %d thumbnails', (fontScale, expectedCount) => {
  setFontScale(fontScale)

  renderWithTheme(<StoryCard story={buildStoryCard({ imageUrl: 'https://example.com/a.jpg' })} />)

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(expectedCount)
})
