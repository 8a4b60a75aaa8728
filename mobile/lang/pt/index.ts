export { default as common } from './common'
export { default as errors } from './errors'
export { default as company } from './company'
export { default as home } from './home'
