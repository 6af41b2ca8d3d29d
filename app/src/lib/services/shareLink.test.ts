import { Share } from 'react-native'
import { shareLink } from './shareLink'

test('puts the link in the shared message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })

  await shareLink({ title: 'Vapur seferleri arttı', url: 'https://haber.example/1' })

  expect(share.mock.calls[0][0].message).toBe('Vapur seferleri arttı\nhttps://haber.example/1')
})
