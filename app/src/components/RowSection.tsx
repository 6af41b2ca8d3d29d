import type { ReactNode } from 'react'
import type { ColorName } from '../theme'
import { RowList } from './RowList'
import { SectionLabel } from './SectionLabel'

interface RowSectionProps {
  title: string
  titleColor?: ColorName
  children: ReactNode
}

/** A labelled RowList. The parent's `gap` separates the label from the rows. */
export function RowSection({ title, titleColor, children }: RowSectionProps) {
  return (
    <>
      <SectionLabel color={titleColor}>{title}</SectionLabel>
      <RowList>{children}</RowList>
    </>
  )
}
