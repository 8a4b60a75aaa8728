import type { Tone } from '@credit/rules'
import Chip from '@mui/material/Chip'
import { toneStyle } from '@/config/theme'

interface TagProps {
  label: string
  tone: Tone
}

const Tag = ({ label, tone }: TagProps) => <Chip label={label} sx={[styles.chip, toneStyle(tone)]} />

const styles = { chip: { height: 28, fontWeight: 600 } }

export default Tag
