import type { ReactNode } from 'react'
import { RowList } from './RowList'
import { SectionLabel } from './SectionLabel'

/** A labelled RowList. The parent's `gap` separates the label from the rows. */
export function RowSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <RowList>{children}</RowList>
    </>
  )
}
