import type { MovingProps } from './Moving'

/** In a browser, a layout animation measures and restyles the page for every card on every keystroke, so cards just jump. */
const Moving = ({ children }: MovingProps) => children

export default Moving
