import createConfig from './app.config'
import appJson from './app.json'

function loadConfig(environment) {
  jest.replaceProperty(process, 'env', environment)
  return createConfig({ config: {} })
}

afterEach(() => jest.restoreAllMocks())

test('passes the API URL and the contact address to the app', () => {
  const config = loadConfig({
    YELPAZE_API_URL: 'https://api.example',
    YELPAZE_CONTACT_EMAIL: 'a@example.com',
  })

  expect(config.extra).toEqual({ apiBaseUrl: 'https://api.example', contactEmail: 'a@example.com' })
})

test('names each missing variable', () => {
  expect(() => loadConfig({})).toThrow(/YELPAZE_API_URL.*\nYELPAZE_CONTACT_EMAIL/)
})

test('rejects an API URL without TLS', () => {
  const environment = {
    YELPAZE_API_URL: 'http://api.example',
    YELPAZE_CONTACT_EMAIL: 'a@example.com',
  }

  expect(() => loadConfig(environment)).toThrow(
    "YELPAZE_API_URL must be set to the API's https URL",
  )
})

test("turns off the router's sitemap, which lists the editor routes", () => {
  expect(appJson.expo.plugins).toContainEqual(['expo-router', { sitemap: false }])
})
