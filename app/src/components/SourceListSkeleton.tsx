import { Card } from './Card'
import { RowListSkeleton } from './RowListSkeleton'
import { Skeleton } from './Skeleton'

export function SourceListSkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="55%" height={22} />
        <Skeleton height={18} />
        <Skeleton width="75%" height={18} />
      </Card>
      <RowListSkeleton rowCount={6} />
    </>
  )
}
