import type { ObstaclePath, Obstacles } from '@credit/rules'
import type { Proposal } from '@credit/types'
import { ScrollView, useWindowDimensions } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import Banner from '@/components/ui/Banner'
import { useLocale } from '@/hooks/useLocale'
import { obstacleSubjectKey } from '@/lang/proposalLabels'

/** In large text the list would otherwise cover the form. */
const MAX_SCREEN_SHARE = 0.25

interface ObstacleSummaryProps {
  proposal: Proposal
  obstacles: Obstacles
}

/** Names all that blocks submission. It makes way for the keyboard. */
const ObstacleSummary = ({ proposal, obstacles }: ObstacleSummaryProps) => {
  const { t } = useLocale()
  const { height } = useWindowDimensions()
  const typing = useKeyboardState((keyboard) => keyboard.isVisible)
  const subjects = (Object.keys(obstacles) as ObstaclePath[]).map((path) => t(obstacleSubjectKey(path, proposal)))
  return subjects.length > 0 && !typing && (
    <ScrollView tabIndex={0} style={{ maxHeight: height * MAX_SCREEN_SHARE }}>
      <Banner testID="obstacles" tone="danger" title={t('OBSTACLE_COUNT', { count: subjects.length })} text={subjects.join(', ')} />
    </ScrollView>
  )
}

export default ObstacleSummary
