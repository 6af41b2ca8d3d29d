import type { BaseQueryFn } from '@reduxjs/toolkit/query'
import type { ApiRequest } from '../lib/api/apiClient'
import { toApiError, type ApiError } from '../lib/api/apiError'
import { selectIsEditor, signOutEditor } from './editorSessionSlice'
import type { PendingActionKind } from './pendingActions'
import { sendAfterDelivery } from './queueDelivery'
import type { AppThunk } from './types'

interface EndpointOptions {
  usesEditorToken?: boolean
  /** The kinds of queued action that must reach the server before the request. */
  waitsFor?: PendingActionKind[]
}

function sendAsEditor(request: ApiRequest): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, { apiClient }) => {
    try {
      return await apiClient.sendEditorRequest(request)
    } catch (error) {
      const { status } = toApiError(error)
      if (selectIsEditor(getState()) && (status === 401 || status === 403)) {
        await dispatch(signOutEditor(status === 401 ? 'expired' : 'forbidden'))
      }
      throw error
    }
  }
}

function sendEndpointRequest(
  request: ApiRequest,
  { usesEditorToken, waitsFor }: EndpointOptions = {},
): AppThunk<Promise<unknown>> {
  if (usesEditorToken) return sendAsEditor(request)
  if (waitsFor) return sendAfterDelivery(request, waitsFor)
  return (_dispatch, _getState, { apiClient }) => apiClient.sendReaderRequest(request)
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError, EndpointOptions> = async (
  request,
  { dispatch },
  options,
) => {
  try {
    return { data: await dispatch<Promise<unknown>>(sendEndpointRequest(request, options)) }
  } catch (error) {
    return { error: toApiError(error) }
  }
}
