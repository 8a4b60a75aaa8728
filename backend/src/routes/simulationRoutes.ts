import { newSimulationSchema, pageSchema, simulationChangeSchema, simulationQuerySchema, simulationSchema } from '@credit/types'
import * as simulationController from '../controllers/simulationController'
import { route } from './route'

export default [
  route({
    method: 'get',
    path: '/simulations',
    access: 'seller',
    summary: 'The seller\'s simulations in one company, newest first',
    query: simulationQuerySchema,
    response: pageSchema(simulationSchema),
    handler: simulationController.list,
  }),
  route({
    method: 'post',
    path: '/simulations',
    access: 'seller',
    summary: 'Price a deal and save it. The same id again gives the same simulation',
    body: newSimulationSchema,
    response: simulationSchema,
    status: 201,
    handler: simulationController.create,
  }),
  route({
    method: 'get',
    path: '/simulations/:id',
    access: 'seller',
    summary: 'A simulation, as it was saved',
    response: simulationSchema,
    handler: simulationController.read,
  }),
  route({
    method: 'put',
    path: '/simulations/:id',
    access: 'seller',
    summary: 'Change a simulation. A name, a note or a selection changes no figure',
    body: simulationChangeSchema,
    response: simulationSchema,
    handler: simulationController.update,
  }),
  route({
    method: 'delete',
    path: '/simulations/:id',
    access: 'seller',
    summary: 'Delete a simulation. Its proposals stay',
    handler: simulationController.remove,
  }),
]
