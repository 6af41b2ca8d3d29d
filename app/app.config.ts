import type { ConfigContext, ExpoConfig } from 'expo/config'
import { z } from 'zod'

const environmentSchema = z.object({
  YELPAZE_API_URL: z.url({
    protocol: /^https$/,
    error: "YELPAZE_API_URL must be set to the API's https URL",
  }),
  YELPAZE_CONTACT_EMAIL: z.email(
    "YELPAZE_CONTACT_EMAIL must be set to the operator's email address",
  ),
  // Android issues no push token without this file.
  YELPAZE_GOOGLE_SERVICES_FILE: z.string().optional(),
})

/** Adds the operator's settings to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { data: environment, error } = environmentSchema.safeParse(process.env)
  if (error) throw new Error(error.issues.map((issue) => issue.message).join('\n'))
  return {
    ...config,
    android: { ...config.android, googleServicesFile: environment.YELPAZE_GOOGLE_SERVICES_FILE },
    extra: {
      apiBaseUrl: environment.YELPAZE_API_URL,
      contactEmail: environment.YELPAZE_CONTACT_EMAIL,
    },
  }
}
