export { default as home } from './homeScreens'
export { default as simulation } from './simulationScreens'
export { default as profile } from './profileScreens'
