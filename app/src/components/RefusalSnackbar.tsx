import { useEffect } from 'react'
import { strings } from '../i18n/tr'
import { useAppDispatch, useAppSelector } from '../store/hooks'
import { refusalShown, selectRefusalCode } from '../store/statusSlice'
import { useSnackbar } from './Snackbar'

/** Reports a refused or rolled-back change on whichever screen is open. */
export function RefusalSnackbar() {
  const code = useAppSelector(selectRefusalCode)
  const dispatch = useAppDispatch()
  const showSnackbar = useSnackbar()

  useEffect(() => {
    if (!code) return
    showSnackbar({ message: strings.errors[code] })
    dispatch(refusalShown())
  }, [code, dispatch, showSnackbar])

  return null
}
