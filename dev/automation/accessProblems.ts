import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** Axe takes white on white for hidden on purpose, and a lone digit for an icon. */
const isFaint = ({ any: [check] }: axe.NodeResult) =>
  ['equalRatio', 'shortTextContent'].includes(check?.data?.messageKey);

/** What axe finds serious or critical on the page, one line for each element. */
export async function accessProblems(
  page: Page,
  onlyRules?: string[],
): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(axe.source);
  }
  const { violations, incomplete } = await page.evaluate(
    runOnly =>
      window.axe.run({ runOnly, resultTypes: ['violations', 'incomplete'] }),
    onlyRules,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .concat(
      incomplete.map(rule => ({ ...rule, nodes: rule.nodes.filter(isFaint) })),
    )
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}
