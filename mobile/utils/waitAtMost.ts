/** Settles as `work` does, or resolves after `millis` while the work goes on. */
export const waitAtMost = (millis: number, work: Promise<void>) => new Promise<void>((resolve, reject) => {
  const timer = setTimeout(resolve, millis)
  void work.then(resolve, reject).finally(() => clearTimeout(timer))
})
