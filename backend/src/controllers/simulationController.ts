import type { SimulationQuery } from '@credit/types'
import * as simulations from '../services/simulations'
import type { ById, SellerCall } from './call'

export const list = ({ seller, query }: SellerCall<{ query: SimulationQuery }>) => simulations.listSimulations(seller, query)

export const create = ({ seller, body }: SellerCall<{ body: simulations.SimulationInput }>) => simulations.createSimulation(seller, body)

export const read = ({ seller, params }: SellerCall<ById>) => simulations.getSimulation(seller, params.id)

export const update = ({ seller, params, body }: SellerCall<ById & { body: simulations.SimulationEdit }>) =>
  simulations.updateSimulation(seller, params.id, body)

export const remove = ({ seller, params }: SellerCall<ById>) => simulations.deleteSimulation(seller, params.id)
