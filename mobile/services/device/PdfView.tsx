import { StyleSheet } from 'react-native'
import Pdf from 'react-native-pdf'

export interface PdfViewProps {
  /** A temporary file whose name ends in `.pdf`. */
  uri: string
  title: string
  password?: string
  onProblem: (problem: 'locked' | 'unreadable') => void
}

const FIT_WIDTH = 0

// The library tells a missing password from a broken file only by this message, on both platforms.
const isLocked = ({ message }: Error) => message.startsWith('Password required')

const PdfView = ({ uri, password, onProblem }: PdfViewProps) => (
  <Pdf
    source={{ uri }}
    password={password}
    fitPolicy={FIT_WIDTH}
    maxScale={5}
    trustAllCerts={false}
    onError={(error) => onProblem(isLocked(error) ? 'locked' : 'unreadable')}
    style={styles.pages}
  />
)

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: 'transparent' },
})

export default PdfView
