import type { BrowserContext } from '@playwright/test';

const NOT_OURS = [
  // Chromium logs every refused or dropped call, handled or not.
  /^Failed to load resource.*\/(v1|health)\//,
  // Paper and the toasts ask for the native driver, which a browser lacks.
  /^Animated: `useNativeDriver` is not supported/,
  /GL Driver Message|software WebGL/,
];

/** Gives a list that fills with each page's errors and warnings. */
export function watchConsole(context: BrowserContext) {
  const problems: string[] = [];
  context.on('weberror', problem =>
    problems.push(problem.error().stack || problem.error().message),
  );
  context.on('console', message => {
    const text = `${message.text()} (${message.location().url})`;
    if (
      ['error', 'warning'].includes(message.type()) &&
      !NOT_OURS.some(pattern => pattern.test(text))
    )
      problems.push(text);
  });
  return problems;
}
