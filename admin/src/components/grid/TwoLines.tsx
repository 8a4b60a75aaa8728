import type { ReactNode } from 'react'
import Note from '@/components/ui/Note'

interface TwoLinesProps {
  first: ReactNode
  second: ReactNode
}

/** A cell with a quieter second line. */
const TwoLines = ({ first, second }: TwoLinesProps) => <div>{first}<Note>{second}</Note></div>

export default TwoLines
