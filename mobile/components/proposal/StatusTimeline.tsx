import type { StatusEvent } from '@credit/types'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import Text from '@/components/ui/Text'
import { SPACE, STATUS_TONES } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import { STATUS_KEYS } from '@/lang/proposalLabels'

interface StatusTimelineProps {
  /** Oldest first, as the server keeps them. */
  events: StatusEvent[]
}

const StatusTimeline = ({ events }: StatusTimelineProps) => {
  const { t, instant } = useLocale()
  const { colors, tones } = useTheme()

  return (
    <Card title={t('PROPOSAL_TIMELINE')} testID="timeline">
      <View>
        {[...events].reverse().map(({ status, at, note }, index) => {
          const hasEarlier = index < events.length - 1
          return (
            <View key={status} accessible style={styles.event}>
              <View style={styles.rail}>
                <View style={[styles.dot, { backgroundColor: index === 0 ? tones[STATUS_TONES[status]].text : colors.inputBorder }]} />
                {hasEarlier && <View style={[styles.line, { backgroundColor: colors.border }]} />}
              </View>
              <View style={[styles.texts, hasEarlier && styles.spaced]}>
                <Text variant={index === 0 ? 'strong' : 'body'}>{t(STATUS_KEYS[status])}</Text>
                <Text variant="label" color="muted" tabular>{instant(at)}</Text>
                {note !== '' && <Text>{note}</Text>}
              </View>
            </View>
          )
        })}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center' },
  dot: { width: 12, height: 12, borderRadius: 6, marginVertical: SPACE.xs },
  line: { flex: 1, width: 2 },
  texts: { flex: 1 },
  spaced: { paddingBottom: SPACE.md },
})

export default StatusTimeline
