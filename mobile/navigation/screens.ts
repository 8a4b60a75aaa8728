export { default as home } from './homeScreens'
export { default as simulation } from './simulationScreens'
