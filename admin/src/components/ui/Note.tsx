import Typography from '@mui/material/Typography'
import type { PropsWithChildren } from 'react'

/** An explanation, quieter than what it explains. */
const Note = ({ children }: PropsWithChildren) => <Typography variant="body2" color="textSecondary">{children}</Typography>

export default Note
