import Card from '@mui/material/Card'

interface EmptyProps {
  text: string
}

const Empty = ({ text }: EmptyProps) => <Card role="status" sx={styles.card}>{text}</Card>

const styles = { card: { px: 3, py: 6, textAlign: 'center', color: 'text.secondary' } }

export default Empty
