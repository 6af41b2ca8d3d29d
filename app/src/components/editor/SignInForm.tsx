import { zodResolver } from '@hookform/resolvers/zod'
import { makeStyles } from '@rneui/themed'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'
import { strings } from '../../i18n/tr'
import { selectEditorSessionStatus, signInEditor } from '../../store/editorSessionSlice'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { Banner, ErrorBanner } from '../Banner'
import { BrandMark } from '../BrandMark'
import { Button } from '../Button'
import { FormContainer } from '../FormContainer'
import { IconButton } from '../IconButton'
import { Text } from '../Text'
import { FormTextField } from './FormTextField'

const texts = strings.editorSignIn

const credentialsSchema = z.object({
  username: z.string().trim().min(1, texts.usernameRequired),
  password: z.string().min(1, texts.passwordRequired),
})

export function SignInForm() {
  const styles = useStyles()
  const dispatch = useAppDispatch()
  const isExpired = useAppSelector(selectEditorSessionStatus) === 'expired'
  const [isPasswordVisible, setIsPasswordVisible] = useState(false)
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { username: '', password: '' },
  })
  const requestError = formState.errors.root?.message

  const signIn = handleSubmit(async (credentials) => {
    const error = await dispatch(signInEditor(credentials))
    if (!error) return
    const message = error.code === 'rate_limited' ? texts.rateLimited : strings.errors[error.code]
    setError('root', { message })
  })

  return (
    <FormContainer
      footer={
        <>
          {requestError ? <ErrorBanner message={requestError} /> : null}
          <Button
            label={texts.submit}
            busy={formState.isSubmitting}
            onPress={() => void signIn()}
          />
        </>
      }
    >
      {isExpired && <Banner tone="warning" icon="time-outline" message={texts.expired} />}
      <View style={styles.introduction}>
        <BrandMark width={88} />
        <Text color="textSecondary" align="center">
          {texts.message}
        </Text>
      </View>
      <FormTextField
        control={control}
        name="username"
        label={texts.username}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={texts.password}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        secureTextEntry={!isPasswordVisible}
        enterKeyHint="go"
        onSubmitEditing={() => void signIn()}
        rightIcon={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? texts.hidePassword : texts.showPassword}
            variant="plain"
            color="textSecondary"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </FormContainer>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  introduction: { alignItems: 'center', gap: spacing.md, padding: spacing.md },
}))
