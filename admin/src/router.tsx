import { lazy } from 'react'
import { createBrowserRouter, Navigate } from 'react-router'
import Crash from '@/pages/Crash'
import SessionGate from '@/pages/SessionGate'

const Accounts = lazy(() => import('@/pages/Accounts'))
const Audit = lazy(() => import('@/pages/Audit'))
const Companies = lazy(() => import('@/pages/Companies'))
const Customers = lazy(() => import('@/pages/Customers'))
const Desk = lazy(() => import('@/pages/Desk'))
const Financiers = lazy(() => import('@/pages/Financiers'))
const NoMatch = lazy(() => import('@/pages/NoMatch'))
const Proposal = lazy(() => import('@/pages/Proposal'))
const RateTables = lazy(() => import('@/pages/RateTables'))
const Settings = lazy(() => import('@/pages/Settings'))

export const router = createBrowserRouter([{
  element: <SessionGate />,
  errorElement: <Crash />,
  children: [
    { index: true, element: <Navigate to="/proposals" replace /> },
    { path: 'proposals', element: <Desk />, children: [{ path: ':id', element: <Proposal /> }] },
    { path: 'rate-tables', element: <RateTables /> },
    { path: 'financiers', element: <Financiers /> },
    { path: 'companies', element: <Companies /> },
    { path: 'sellers', element: <Accounts key="sellers" accountRole="salesperson" /> },
    { path: 'administrators', element: <Accounts key="administrators" accountRole="administrator" /> },
    { path: 'customers', element: <Customers /> },
    { path: 'settings', element: <Settings /> },
    { path: 'audit', element: <Audit /> },
    { path: '*', element: <NoMatch /> },
  ],
}], { basename: '/admin' })
