import { useMutation } from '@tanstack/react-query'
import { useToast } from '@/context/ToastProvider'
import { refreshWork } from '@/services/queryClient'

/** Runs a call that has no form to show its outcome. A text that it resolves with is toasted, and so is a failure. */
const useAction = () => {
  const toast = useToast()
  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onSuccess: (outcome) => typeof outcome === 'string' && toast.success(outcome),
    onError: toast.failure,
    onSettled: refreshWork,
  })
  return { run: mutate, isRunning: isPending }
}

export default useAction
