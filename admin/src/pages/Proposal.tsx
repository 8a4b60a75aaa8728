import { canMove } from '@credit/rules'
import { DESK_MOVES, type DeskMove } from '@credit/types/back-office'
import Button from '@mui/material/Button'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useNavigate, useParams } from 'react-router'
import MoveDialog from '@/components/desk/MoveDialog'
import ProposalSheet from '@/components/desk/ProposalSheet'
import Loaded from '@/components/ui/Loaded'
import Modal from '@/components/ui/Modal'
import { useLocale } from '@/context/LocaleProvider'
import { api } from '@/services/api'
import { AUDITED_READ, queryClient } from '@/services/queryClient'

const proposalQuery = (id: string) => queryOptions({ queryKey: ['proposal', id], queryFn: () => api.getProposal(id), ...AUDITED_READ })

const Proposal = () => {
  const { t } = useLocale()
  const navigate = useNavigate()
  const { id = '' } = useParams()
  const query = useQuery(proposalQuery(id))
  const [move, setMove] = useState<DeskMove>()
  const proposal = query.data

  const send = async (status: DeskMove, revision: number, note: string) => {
    try {
      queryClient.setQueryData(proposalQuery(id).queryKey, await api.moveProposal(id, { status, revision, note }))
    } catch (error) {
      // The seller or another administrator may have moved it first.
      void query.refetch()
      throw error
    }
  }

  return (
    <Modal
      title={proposal ? t('PROPOSAL_OF', { name: proposal.customer.fullName }) : t('RECORD_TYPE.proposal')}
      width="lg"
      onClose={() => navigate('/proposals')}
      actions={proposal && DESK_MOVES.filter((status) => canMove(proposal.status, status, 'backOffice')).map((status) => (
        <Button key={status} variant="contained" color={status === 'rejected' ? 'error' : 'primary'} onClick={() => setMove(status)}>{t(`MOVE.${status}`)}</Button>
      ))}
    >
      <Loaded query={query}>{(loaded) => <ProposalSheet proposal={loaded} />}</Loaded>
      {proposal && move && <MoveDialog move={move} onSend={(note) => send(move, proposal.revision, note)} onClose={() => setMove(undefined)} />}
    </Modal>
  )
}

export default Proposal
