import { screen, within } from '@testing-library/react-native'
import { renderWithTheme } from '../../tests/renderWithTheme'
import { buildStoryCard, getTimeMinutesAgo } from '../../tests/support/builders'
import { IconButton } from './IconButton'
import { StoryCard } from './StoryCard'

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
