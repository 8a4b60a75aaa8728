import { Component, type ReactNode } from 'react'
import { reportCrash } from '@/services/crash/crashReports'
import Recovery from './Recovery'

interface CrashBoundaryProps {
  children: ReactNode
}

/** Reports an error in rendering its children, and offers to mount them afresh. React allows this only in a class. */
class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError() {
    return { crashed: true }
  }

  override componentDidCatch(error: unknown) {
    reportCrash(error)
  }

  override render() {
    return this.state.crashed ? <Recovery onContinue={() => this.setState({ crashed: false })} /> : this.props.children
  }
}

export default CrashBoundary
