// A page can do neither.
export const blockScreenCapture = () => () => {}

export const hideFromAppSwitcher = blockScreenCapture
