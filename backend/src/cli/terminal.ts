export const print = (...lines: string[]): void => {
  process.stdout.write(`${lines.join('\n')}\n`)
}

/** Resolves at the first request to stop. Later ones are ignored, since npm repeats the terminal's Ctrl-C. */
export const stopRequested = () => new Promise<void>((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => resolve())
  }
})
