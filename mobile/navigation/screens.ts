export { default as home } from './homeScreens'
export { default as simulation } from './simulationScreens'
export { default as dealTools } from './dealToolScreens'
export { default as profile } from './profileScreens'
