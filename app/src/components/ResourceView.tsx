import type { ReactNode } from 'react'
import type { Resource } from '../store/resource'
import { ErrorState } from './ErrorState'
import { StaleDataBanner } from './StaleDataBanner'

export interface ResourceViewProps<Data> {
  resource: Resource<Data>
  skeleton: ReactNode
  children: (data: Data) => ReactNode
}

/** Renders the state of `resource` without a wrapper, so it belongs inside a scroll view. */
export function ResourceView<Data>({ resource, skeleton, children }: ResourceViewProps<Data>) {
  const { data, error, fetchedAt, refresh } = resource
  if (data === undefined) {
    return error ? <ErrorState code={error.code} onRetry={refresh} /> : skeleton
  }
  return (
    <>
      <StaleDataBanner error={error} fetchedAt={fetchedAt} onRetry={refresh} />
      {children(data)}
    </>
  )
}
